import FileLock from 'lucide-react-native/icons/file-lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { COUNTED_KINDS, countItems } from '../../core/backup/itemCounts';
import type { RecordSet } from '../../core/backup/recordSet';
import { Card } from '../../ui/Card';
import type { LucideIcon } from '../../ui/Icon';
import { ItemRow } from '../../ui/ItemRow';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { useFormatters } from '../shell/useFormatters';
import { KIND_ICONS } from './kindIcons';

export interface BackupFileDetails {
  name: string;
  createdAt: number;
  sizeBytes: number;
}

export function BackupFileCard({ file: { name, createdAt, sizeBytes } }: { file: BackupFileDetails }) {
  const { formatRelativeDateTime, formatByteSize } = useFormatters();
  return (
    <Card>
      <ItemRow
        tile={<IconTile icon={FileLock} color="blue" />}
        title={`${formatRelativeDateTime(createdAt)} · ${formatByteSize(sizeBytes)}`}
        subtitle={name.replace(/\.vaultbak$/, '')}
      />
    </Card>
  );
}

function CountRow({ icon, title, value }: { icon: LucideIcon; title: string; value: string }) {
  return <Row icon={icon} title={title} trailing={<Text variant="headline">{value}</Text>} />;
}

/** The number of `records` of each kind that occurs. */
export function ItemCountsSection({ title, records }: { title: string; records: RecordSet }) {
  const { t } = useTranslation();
  const { formatNumber, formatByteSize } = useFormatters();
  const counts = useMemo(() => countItems(records), [records]);
  const kinds = COUNTED_KINDS.filter((kind) => counts[kind] > 0);
  return (
    <>
      <SectionHeader title={title} />
      <Card dividerInset="icon">
        {kinds.map((kind) => (
          <CountRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`backup.counts.${kind}`)}
            value={formatNumber(counts[kind])}
          />
        ))}
        {counts.mediaSizeBytes > 0 && (
          <CountRow
            icon={KIND_ICONS.attachment}
            title={t('backup.counts.media')}
            value={formatByteSize(counts.mediaSizeBytes)}
          />
        )}
        {kinds.length === 0 && counts.mediaSizeBytes === 0 && <Row title={t('backup.counts.empty')} />}
      </Card>
    </>
  );
}
