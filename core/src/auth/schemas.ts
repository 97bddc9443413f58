import { z } from 'zod';
import { emailSchema, shortTextSchema } from '../common/fieldSchemas';
import { normalizePhone } from '../common/phone';

export const VERIFICATION_CODE_LENGTH = 6;

export function isEmailLogin(login: string): boolean {
  return login.includes('@');
}

/** A phone in E.164 or a lower-case email. */
export const loginSchema = shortTextSchema
  .transform((text) =>
    isEmailLogin(text) ? emailSchema.safeParse(text).data : normalizePhone(text),
  )
  .pipe(z.string('Введите телефон, например +7 900 123-45-67, или почту'));

export const requestCodeSchema = z.object({ login: loginSchema });

export const verifyCodeSchema = z.object({
  login: loginSchema,
  code: z.string().regex(/^\d{6}$/, 'Введите 6 цифр'),
  device_name: shortTextSchema.default(''),
  app_version: shortTextSchema.default(''),
});
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;

export const refreshTokensSchema = z.object({ refresh_token: shortTextSchema });

export const sessionTokensSchema = z
  .object({ access_token: z.string(), refresh_token: z.string(), employee_id: z.string() })
  .meta({ id: 'SessionTokens' });
export type SessionTokens = z.output<typeof sessionTokensSchema>;
