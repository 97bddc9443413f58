import { afterEach, describe, expect, it, vi } from 'vitest';
import { createWhatsAppSender } from './whatsappClient';

const sendMessage = createWhatsAppSender({
  api_url: 'https://whatsapp.test',
  phone_number_id: '1',
  access_token: 'token',
  app_secret: 'secret',
  verify_token: 'token',
  daily_recipient_limit: 250,
});

afterEach(() => vi.unstubAllGlobals());

describe('createWhatsAppSender', () => {
  it('treats status 200 with a truncated body as accepted', async () => {
    vi.stubGlobal('fetch', () => Promise.resolve(new Response('{"messages":[')));

    const failure = await sendMessage('+79001234567', {
      id: 'message-1',
      template: 'car_ready',
      order_id: null,
      text: '',
      placeholder_values: {},
    });

    expect(failure).toBeNull();
  });
});
