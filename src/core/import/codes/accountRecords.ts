import type { z } from 'zod';

import type { YieldIfDue } from '../../async/timeSlicing';
import type { OtpParameters } from '../../otp/otpAccount';
import { createOtpParameters, getOtpTitle, OtpError, type RawOtpParameters } from '../../otp/otpParameters';
import type { ImportedItem } from '../importedItem';
import { createUnsupported } from '../itemBuilders';
import { assertWithinLimit } from '../limits';

/** Returns the account that `parseAccount` yields, or the reason why it was refused. */
export function convertAccount(parseAccount: () => OtpParameters, note?: string | null): ImportedItem[] {
  try {
    const account = parseAccount();
    const omittedParts = note
      ? [createUnsupported(getOtpTitle(account), 'otpNote', { isPartial: true })]
      : [];
    return [{ kind: 'otpAccount', ...account }, ...omittedParts];
  } catch (error) {
    if (!(error instanceof OtpError)) throw error;
    return [createUnsupported(error.title, error.reason)];
  }
}

/** Stands in for the title of a record that is unreadable and may consist of a secret. */
export function formatRecordNumber(index: number): string {
  return `#${index + 1}`;
}

/** Converts the JSON records of an authenticator app, each on its own. */
export async function convertAccountRecords(
  records: readonly unknown[],
  schema: z.ZodType<RawOtpParameters & { note?: string | null }>,
  yieldIfDue: YieldIfDue,
): Promise<ImportedItem[]> {
  assertWithinLimit('itemCount', records.length);
  const items: ImportedItem[] = [];
  for (const [index, record] of records.entries()) {
    const { data } = schema.safeParse(record);
    if (data) items.push(...convertAccount(() => createOtpParameters(data, { isImport: true }), data.note));
    else items.push(createUnsupported(formatRecordNumber(index), 'invalidRecord'));
    await yieldIfDue();
  }
  return items;
}
