import { z } from 'zod';

import { createSearchText } from '../search/searchText';
import { type RecordType, trashableEntityFields } from '../storage/recordType';

export const OTP_ALGORITHMS = ['SHA1', 'SHA256', 'SHA512'] as const;
export const OTP_DIGIT_COUNTS: readonly number[] = [6, 8];

/** Everything that an `otpauth://totp` link carries. */
export const otpParametersSchema = z.object({
  issuer: z.string(),
  label: z.string(),
  /** Upper-case Base32 without padding. */
  secret: z.string().regex(/^[A-Z2-7]{2,}$/),
  algorithm: z.enum(OTP_ALGORITHMS),
  digits: z.int().min(6).max(8),
  /** Seconds. */
  period: z.int().positive(),
});

export const otpAccountSchema = otpParametersSchema.extend({
  ...trashableEntityFields,
  sortOrder: z.number(),
});

export type OtpParameters = z.infer<typeof otpParametersSchema>;
export type OtpAccount = z.infer<typeof otpAccountSchema>;
export type OtpAccountSummary = Omit<OtpAccount, 'secret'> & { searchText: string };

export const otpAccountType: RecordType<OtpAccount, OtpAccountSummary> = {
  name: 'otpAccount',
  schema: otpAccountSchema,
  summaryVersion: 1,
  summarize: ({ secret, ...account }) => ({
    ...account,
    searchText: createSearchText([account.issuer, account.label]),
  }),
};
