import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type LoopbackServer } from './loopbackServer';

/** Accepts mail over real SMTP and reports the verification code of each message. */
export async function startSmtpServer(
  onCode: (login: string, code: string) => void,
): Promise<LoopbackServer> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ text }) => {
        const code = text?.match(/\d{6}/)?.[0];
        const recipient = session.envelope.rcptTo[0];
        if (code && recipient) {
          onCode(recipient.address, code);
        }
        callback();
      }, callback);
    },
  });

  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
