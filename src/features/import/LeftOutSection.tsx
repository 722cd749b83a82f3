import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { UnsupportedReason } from '../../core/import/importedItem';
import { getItemTitle } from '../../core/import/importPlan';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { IconTile } from '../../ui/Tile';
import { useFormatters } from '../shell/useFormatters';
import type { ItemList } from './ItemListStep';
import type { Preview } from './useImportFlow';
import { useRefusalText } from './useRefusalText';

function getAdviceKey(reason: UnsupportedReason) {
  if (reason === 'browserAccount') return 'notNeeded';
  return reason === 'lockedNote' ? 'lockedNoteAdvice' : 'keepInOldApp';
}

/** One row for each cause of something not being imported. */
export function LeftOutSection({
  preview,
  onOpenList,
}: {
  preview: Preview;
  onOpenList: (list: ItemList) => void;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getRefusalText = useRefusalText();
  const { refusals, plan } = preview;

  const groups = [
    {
      title: t('transfer.preview.refusedFiles'),
      description: t('transfer.preview.refusedFilesDetail'),
      tile: <IconTile icon={FileX} color="red" />,
      rows: refusals.map(({ fileName, error }) => ({ title: fileName, description: getRefusalText(error) })),
    },
    {
      title: t('transfer.preview.duplicates'),
      description: t('transfer.preview.duplicatesDetail'),
      tile: <IconTile icon={CopyCheck} color="green" />,
      rows: plan.duplicates.map((item) => ({ title: getItemTitle(item) })),
    },
    ...[...new Set(plan.leftOut.map(({ reason }) => reason))].map((reason) => ({
      title: t(`transfer.reasons.${reason}`),
      description: t(`transfer.preview.${getAdviceKey(reason)}`),
      tile: <IconTile icon={TriangleAlert} color="orange" />,
      rows: plan.leftOut
        .filter((item) => item.reason === reason)
        .map(({ title, isPartial }) => ({
          title,
          description: isPartial ? t('transfer.preview.partial') : undefined,
        })),
    })),
  ].filter(({ rows }) => rows.length > 0);

  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('transfer.preview.leftOut')} />
      <Card dividerInset="tile">
        {groups.map(({ title, description, tile, rows }) => (
          <Row
            key={title}
            leading={tile}
            title={title}
            description={description}
            value={formatNumber(rows.length)}
            onPress={() => onOpenList({ title, rows })}
          />
        ))}
      </Card>
    </>
  );
}
