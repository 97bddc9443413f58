import { z } from 'zod';
import { emailSchema, idSchema, shortTextSchema } from '../common/fieldSchemas';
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

export const requestCodeSchema = z.object({
  login: loginSchema,
  /** From an earlier sign-in with `login`. It gives the phone sign-in limits of its own. */
  device_token: shortTextSchema.optional(),
});
export type RequestCodeInput = z.output<typeof requestCodeSchema>;

export const verifyCodeSchema = z.object({
  ...requestCodeSchema.shape,
  request_id: idSchema.optional(),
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

export const signInTokensSchema = z.object({
  ...sessionTokensSchema.shape,
  device_token: z.string(),
});
export type SignInTokens = z.output<typeof signInTokensSchema>;

export const switchOrganisationSchema = z.object({ org_id: idSchema });
