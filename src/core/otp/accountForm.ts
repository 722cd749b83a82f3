import { z } from 'zod';

import { OTP_ALGORITHMS, type OtpParameters, otpParametersSchema } from './otpAccount';
import {
  DEFAULT_OTP_SETTINGS,
  MAX_PERIOD_SECONDS,
  normalizeOtpSecret,
  type OtpParseOptions,
} from './otpParameters';

export const MAX_ACCOUNT_NAME_LENGTH = 200;

function createCodeFieldsSchema(options: OtpParseOptions) {
  return z.object({
    secret: z
      .string()
      .transform((text) => normalizeOtpSecret(text, options))
      .pipe(z.string()),
    algorithm: z.enum(OTP_ALGORITHMS),
    digits: otpParametersSchema.shape.digits,
    period: z.string().trim().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(MAX_PERIOD_SECONDS)),
  });
}

function createFormSchemas(options: OtpParseOptions) {
  const codeFields = createCodeFieldsSchema(options);
  const form = codeFields
    .extend({ issuer: z.string().trim(), label: z.string().trim() })
    // `when` reports a missing name together with the errors of the other fields.
    .refine(({ issuer, label }) => issuer !== '' || label !== '', { path: ['issuer'], when: () => true });
  return { codeFields, form };
}

export const newAccountSchemas = createFormSchemas({});
/** A stored secret may have been imported, and so be shorter than a typed one may be. */
export const storedAccountSchemas = createFormSchemas({ isImport: true });

export type AccountFormValues = z.input<typeof newAccountSchemas.form>;

export function toAccountFormValues({
  issuer,
  label,
  secret,
  algorithm,
  digits,
  period,
}: OtpParameters): AccountFormValues {
  return { issuer, label, secret, algorithm, digits, period: String(period) };
}

export const EMPTY_ACCOUNT_FORM = toAccountFormValues({
  issuer: '',
  label: '',
  secret: '',
  ...DEFAULT_OTP_SETTINGS,
});
