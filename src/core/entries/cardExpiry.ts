import type { Card } from './entry';

/** `full` is "08 / 2029". `short` is "08/29", as cards print it and checkouts ask for it. A missing part is left out. */
export function formatCardExpiry({ expiryMonth, expiryYear }: Pick<Card, 'expiryMonth' | 'expiryYear'>) {
  const month = expiryMonth?.toString().padStart(2, '0') ?? '';
  const year = expiryYear?.toString() ?? '';
  const full = [month, year].filter(Boolean).join(' / ');
  return { month, year, full, short: month && year ? `${month}/${year.slice(-2)}` : full };
}
