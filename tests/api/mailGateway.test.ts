import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '@domkrat/dev/loopbackServer';
import { startSmtpServer } from '@domkrat/dev/smtpServer';
import { createSmtpMailGateway } from '@domkrat/server/integrations/mail/mailGateway';
import { describe, expect, it, onTestFinished } from 'vitest';

/** Connects a gateway to the development SMTP server through a proxy that exposes the sockets. */
async function startTestGateway() {
  const receivedCodes: string[] = [];
  const smtpServer = await startSmtpServer((_login, code) => receivedCodes.push(code));

  const sockets: Socket[] = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    const smtpSocket = connect(Number(new URL(smtpServer.url).port), LOOPBACK_HOST);
    pipeline(socket, smtpSocket, socket, () => smtpSocket.destroy());
  }).listen(0, LOOPBACK_HOST);
  await once(proxy, 'listening');

  const { port } = proxy.address() as AddressInfo;
  const gateway = createSmtpMailGateway(`smtp://${LOOPBACK_HOST}:${port}`, 'no-reply@domkrat.test');
  onTestFinished(async () => {
    gateway.close();
    proxy.close();
    await smtpServer.stop();
  });

  const sendCode = (code: string) =>
    gateway.send({ to: 'owner@domkrat.test', subject: 'Код', text: code });
  return { gateway, sendCode, sockets, receivedCodes };
}

describe('SMTP mail gateway', () => {
  it('reuses an idle connection', async () => {
    const { sendCode, sockets } = await startTestGateway();

    await sendCode('111111');
    await sendCode('222222');

    expect(sockets).toHaveLength(1);
  });

  it('delivers a message once after the server reset the connection', async () => {
    const { sendCode, sockets, receivedCodes } = await startTestGateway();
    await sendCode('111111');

    sockets[0].resetAndDestroy();
    await sendCode('222222');

    expect(receivedCodes).toEqual(['111111', '222222']);
  });

  it('ends the idle connection on close', async () => {
    const { gateway, sendCode, sockets } = await startTestGateway();
    await sendCode('111111');

    gateway.close();

    await expect.poll(() => sockets[0].destroyed).toBe(true);
  });
});
