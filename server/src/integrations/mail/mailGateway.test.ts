import { describe, expect, it } from 'vitest';
import { getTlsOptions } from './mailGateway';

describe('getTlsOptions', () => {
  it.each(['smtp://user:password@mail.domkrat.test:587', 'smtp://127.0.0.1.domkrat.test'])(
    'requires TLS for %s',
    (smtpUrl) => {
      expect(getTlsOptions(smtpUrl)).toEqual({ requireTLS: true });
    },
  );

  it.each(['smtp://localhost', 'smtp://127.0.0.1:25', 'smtp://[::1]:25'])(
    'does not require TLS for %s',
    (smtpUrl) => {
      expect(getTlsOptions(smtpUrl)).toEqual({});
    },
  );
});
