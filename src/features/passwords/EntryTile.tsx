import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { EntrySummary } from '../../core/entries/entry';
import { IconTile } from '../../ui/Tile';
import { BrandTile } from '../brands/BrandTile';

export const ENTRY_TYPE_TILES = {
  login: { icon: KeyRound, color: 'accent' },
  card: { icon: CreditCard, color: 'green' },
  identity: { icon: IdCard, color: 'blue' },
} as const;

export function EntryTile({
  entry,
  size,
}: {
  entry: Pick<EntrySummary, 'type' | 'title' | 'hostname'>;
  size?: number;
}) {
  if (entry.type === 'login') return <BrandTile title={entry.title} url={entry.hostname} size={size} />;
  return <IconTile {...ENTRY_TYPE_TILES[entry.type]} size={size} />;
}
