import { t } from 'i18next';

import type { CodeState } from '../../core/otp/codeService';
import type { OtpParameters } from '../../core/otp/otpAccount';
import { getOtpTitle } from '../../core/otp/otpParameters';

export type AccountNames = Pick<OtpParameters, 'issuer' | 'label'>;

/** A no-break space is a number separator to the bidirectional algorithm, so the groups keep their order. */
const GROUP_SEPARATOR = '\u00a0';

export function getAccountText(account: AccountNames): { title: string; subtitle: string } {
  return { title: getOtpTitle(account) || t('common.untitled'), subtitle: account.issuer && account.label };
}

export function formatAccountName(account: AccountNames): string {
  return Object.values(getAccountText(account)).filter(Boolean).join(', ');
}

/** Splits the code into two groups. Dots stand in for a code that is not ready. */
export function formatCode(state: CodeState, digits: number): string {
  const code = state.status === 'ready' ? state.code : '•'.repeat(digits);
  const groupLength = Math.floor(digits / 2);
  return code.slice(0, groupLength) + GROUP_SEPARATOR + code.slice(groupLength);
}

/** Makes a screen reader say the code digit by digit. */
export function formatSpokenCode(state: CodeState): string {
  if (state.status === 'failed') return t('common.damagedTitle');
  return state.status === 'ready' ? [...state.code].join(' ') : '';
}
