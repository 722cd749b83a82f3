import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OmittedItem } from '../../core/export/exportJob';
import { type ExportedFile, ExportService } from '../../core/export/exportService';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ItemRow } from '../../ui/ItemRow';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionedList } from '../../ui/SectionedList';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { StatusHeading } from '../backup/StatusHeading';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { EXPORT_KIND_ICONS } from './exportKindIcons';

function OmittedItemRow({ item: { title, reason } }: { item: OmittedItem }) {
  const { t } = useTranslation();
  const tile =
    reason === 'locked' ? (
      <IconTile icon={Lock} color="neutral" />
    ) : (
      <IconTile icon={TriangleAlert} color="orange" />
    );
  return (
    <Row leading={tile} title={title || t('common.untitled')} description={t(`export.reasons.${reason}`)} />
  );
}

function ResultSummary({ file: { kind, fileName, itemCount } }: { file: ExportedFile }) {
  const { t } = useTranslation();
  if (itemCount === 0) {
    return (
      <StatusHeading
        icon={FileX}
        color="neutral"
        title={t('export.nothingExported')}
        message={t('export.notIncluded')}
      />
    );
  }
  return (
    <View style={styles.summary}>
      <StatusHeading
        icon={FileCheck}
        title={t('export.readyTitle')}
        message={t(`export.kinds.${kind}.description`)}
      />
      <Card>
        <ItemRow
          tile={<IconTile icon={EXPORT_KIND_ICONS[kind]} color="blue" />}
          title={t(`export.kinds.${kind}.count`, { count: itemCount })}
          subtitle={fileName}
        />
      </Card>
      <Banner color="orange" icon={TriangleAlert} message={t('export.deleteAfterwards')} />
    </View>
  );
}

interface ExportResultProps {
  header: ReactNode;
  file: ExportedFile;
  onExportMore: () => void;
}

export function ExportResult({ header, file, onExportMore }: ExportResultProps) {
  const { t } = useTranslation();
  const service = useService(ExportService);
  const [shareFile, isSharing] = useAction(() => service.shareFile(file));
  const sections = useMemo(
    () => [{ key: 'omitted', title: t('export.leftOut'), items: file.omittedItems }],
    [file, t],
  );
  const footer = (
    <>
      {file.itemCount > 0 && (
        <Button icon={Share} label={t('export.share')} isBusy={isSharing} onPress={shareFile} />
      )}
      <Button variant="plain" label={t('export.exportMore')} onPress={onExportMore} />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <SectionedList
        sections={sections}
        header={<ResultSummary file={file} />}
        renderItem={(item) => <OmittedItemRow item={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
