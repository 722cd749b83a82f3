import { type OtpAccount, otpAccountType } from '../otp/otpAccount';
import { formatOtpLink } from '../otp/otpLink';
import { getOtpTitle } from '../otp/otpParameters';
import type { ExportJob } from './exportJob';

/** Writes one `otpauth://` link per line, in the order of the Authenticator tab. */
export async function writeOtpLinks(job: ExportJob): Promise<void> {
  const accounts: OtpAccount[] = [];
  for await (const account of job.readRecords(otpAccountType, getOtpTitle)) accounts.push(account);
  accounts.sort((first, second) => first.sortOrder - second.sortOrder);
  for (const account of accounts) await job.writeText(`${formatOtpLink(account)}\n`);
  await job.flushText();
  job.itemCount = accounts.length;
}
