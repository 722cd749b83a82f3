import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isWeakScore } from '../../core/audit/auditReport';
import { PasswordAuditService, type PasswordVerdict } from '../../core/audit/passwordAuditService';
import { FieldMessage } from '../../ui/FieldMessage';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { StrengthBar } from '../../ui/StrengthBar';
import { useService } from '../shell/vaultHooks';
import { ESTIMATE_DELAY_MS, STRENGTH_LEVELS } from '../unlock/StrengthMeter';
import { getReuseText } from './auditText';
import { useAuditState } from './useAuditState';

/** Null for an empty password, before the first result and when the audit cannot be read. */
function usePasswordVerdict(
  entryId: string | null,
  password: string,
  delayMs: number,
): PasswordVerdict | null {
  const passwordAudit = useService(PasswordAuditService);
  const { report } = useAuditState();
  const [verdict, setVerdict] = useState<PasswordVerdict | null>(null);

  useEffect(() => {
    if (password === '') return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await passwordAudit.judgePassword(entryId, password).catch(() => null);
      if (isCurrent) setVerdict(result);
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [passwordAudit, entryId, password, delayMs, report]);

  return password === '' ? null : verdict;
}

/** The verdict on a login's detail screen. A weak or reused password leads to the form. */
export function PasswordVerdictRow({ entryId, password }: { entryId: string; password: string }) {
  const { t } = useTranslation();
  const verdict = usePasswordVerdict(entryId, password, 0);
  const { hasFailed } = useAuditState();
  if (password === '') return null;
  if (!verdict) {
    const title = t(hasFailed ? 'audit.failedTitle' : 'audit.checking');
    return <Row leading={<Icon icon={ShieldCheck} color="textMuted" />} title={title} />;
  }

  const { score, reuse, isReuseKnown } = verdict;
  const isWeak = isWeakScore(score);
  if (!isWeak && !reuse) {
    const uniqueText = t(score === 4 ? 'audit.strongAndUnique' : 'audit.goodAndUnique');
    return <Row icon={ShieldCheck} title={isReuseKnown ? uniqueText : t(STRENGTH_LEVELS[score].labelKey)} />;
  }
  const weakTitle = t(reuse ? 'audit.weakAndReused' : 'audit.weakPassword');
  return (
    <Row
      leading={<Icon icon={ShieldAlert} color="warning" />}
      title={isWeak ? weakTitle : t('audit.reusedPassword')}
      description={reuse ? getReuseText(reuse) : t('audit.easyToGuess')}
      onPress={() => router.push({ pathname: '/entries/edit', params: { id: entryId } })}
    />
  );
}

/** The verdict under a password field, updated when typing pauses. */
export function PasswordVerdictMeter({ entryId, password }: { entryId: string | null; password: string }) {
  const { t } = useTranslation();
  const verdict = usePasswordVerdict(entryId, password, ESTIMATE_DELAY_MS);
  if (!verdict) return null;
  const { filledCount, color, labelKey } = STRENGTH_LEVELS[verdict.score];
  const label = t(isWeakScore(verdict.score) ? 'common.strength.weak' : labelKey);
  return (
    <>
      <StrengthBar filledCount={filledCount} color={color} label={label} />
      {verdict.reuse && <FieldMessage color="warning" message={getReuseText(verdict.reuse)} />}
    </>
  );
}
