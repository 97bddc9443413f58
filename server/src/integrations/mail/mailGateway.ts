import { createTransport } from 'nodemailer';

const SEND_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  send(message: MailMessage): Promise<void>;
  /** Closes the idle connections now, and each busy one after its message. */
  close(): void;
}

/** Without `requireTLS`, smtp:// sends the password in clear to a server that lacks STARTTLS. */
export function getTlsOptions(smtpUrl: string): { requireTLS?: true } {
  return LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname) ? {} : { requireTLS: true };
}

export function createSmtpMailGateway(smtpUrl: string, senderAddress: string): MailGateway {
  // The pool connects on the first message and replaces a connection that the server closed.
  const transport = createTransport({ url: smtpUrl, pool: true, ...getTlsOptions(smtpUrl) });

  return {
    async send(message) {
      await transport.sendMail({
        ...message,
        from: { name: 'Домкрат', address: senderAddress },
        // Unlike `socketTimeout`, this does not close idle connections.
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
    },

    close() {
      transport.close();
    },
  };
}
