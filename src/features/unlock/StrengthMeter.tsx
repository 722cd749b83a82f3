import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { estimateStrength, type StrengthScore } from '../../core/passwords/strength';
import { StrengthBar } from '../../ui/StrengthBar';

export const ESTIMATE_DELAY_MS = 150;

export const STRENGTH_LEVELS = {
  0: { labelKey: 'common.strength.veryWeak', filledCount: 1, color: 'danger' },
  1: { labelKey: 'common.strength.weak', filledCount: 1, color: 'danger' },
  2: { labelKey: 'common.strength.fair', filledCount: 2, color: 'warning' },
  3: { labelKey: 'common.strength.good', filledCount: 3, color: 'accent' },
  4: { labelKey: 'common.strength.strong', filledCount: 4, color: 'accent' },
} as const;

/** Scores `password` once typing pauses. Null for an empty password and before the first result. */
export function useStrengthScore(password: string): StrengthScore | null {
  const [score, setScore] = useState<StrengthScore | null>(null);
  useEffect(() => {
    if (password === '') return;
    const timer = setTimeout(() => void estimateStrength(password).then(setScore), ESTIMATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [password]);
  return password === '' ? null : score;
}

export function StrengthMeter({ password, emptyLabel }: { password: string; emptyLabel: string }) {
  const { t } = useTranslation();
  const score = useStrengthScore(password);
  if (score === null) return <StrengthBar filledCount={0} color="textMuted" label={emptyLabel} />;
  const { labelKey, filledCount, color } = STRENGTH_LEVELS[score];
  return <StrengthBar filledCount={filledCount} color={color} label={t(labelKey)} />;
}
