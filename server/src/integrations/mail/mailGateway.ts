import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  send(message: MailMessage): Promise<void>;
}

export function createSmtpMailGateway(smtpUrl: string, senderAddress: string): MailGateway {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(message) {
      await transport.sendMail({ from: { name: 'Домкрат', address: senderAddress }, ...message });
    },
  };
}
