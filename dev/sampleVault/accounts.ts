import { otpAccountType } from '../../src/core/otp/otpAccount';
import { DEFAULT_OTP_SETTINGS } from '../../src/core/otp/otpParameters';
import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import type { StandIns } from '../standIns';

const SAMPLE_ACCOUNTS = [
  { id: 'sample-otp-github', issuer: 'GitHub', label: 'work@example.com', secret: 'ONQW24DMMUWWO2LUNB2WE' },
  { id: 'sample-otp-google', issuer: 'Google', label: 'me@example.com', secret: 'ONQW24DMMUWWO33PM5WGK' },
  {
    id: 'sample-otp-router',
    issuer: 'Home router',
    label: 'admin',
    secret: 'ONQW24DMMUWXE33VORSXE',
    digits: 8,
    period: 60,
  },
  { id: 'sample-otp-dropbox', issuer: 'Dropbox', label: 'me@example.com', secret: 'ONQW24DMMUWWI4TPOBRG66A' },
  { id: 'sample-otp-discord', issuer: 'Discord', label: 'coastwalks', secret: 'ONQW24DMMUWWI2LTMNXXEZA' },
  { id: 'sample-otp-paypal', issuer: 'PayPal', label: 'me@example.com', secret: 'ONQW24DMMUWXAYLZOBQWY' },
];

export function addSampleAccounts({ store }: UnlockedVault, { clock }: StandIns): Promise<void> {
  const createdAt = clock.getCurrentTimeMs();
  const sharedFields = { ...DEFAULT_OTP_SETTINGS, createdAt, updatedAt: createdAt, deletedAt: null };
  return store.transact((transaction) => {
    SAMPLE_ACCOUNTS.forEach((account, sortOrder) =>
      transaction.putRecord(otpAccountType, { ...sharedFields, ...account, sortOrder }),
    );
  });
}
