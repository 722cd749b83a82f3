import { router } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { entryType } from '../../core/entries/entry';
import { EXPORT_KINDS, type ExportKind } from '../../core/export/exportService';
import { noteType } from '../../core/notes/note';
import { otpAccountType } from '../../core/otp/otpAccount';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { RadioRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { goBack } from '../shell/navigation';
import { useSummaries } from '../shell/vaultHooks';
import { EXPORT_KIND_ICONS } from './exportKindIcons';

interface ExportChoiceProps {
  header: ReactNode;
  /** Null until the user chooses; the first kind that has items is then selected. */
  chosenKind: ExportKind | null;
  onChoose: (kind: ExportKind) => void;
  onExport: (kind: ExportKind) => void;
}

function useHasItems(summaries: readonly { deletedAt: number | null }[]): boolean {
  return useMemo(() => summaries.some(({ deletedAt }) => deletedAt === null), [summaries]);
}

export function ExportChoice({ header, chosenKind, onChoose, onExport }: ExportChoiceProps) {
  const { t } = useTranslation();
  const hasItems = {
    passwords: useHasItems(useSummaries(entryType)),
    codes: useHasItems(useSummaries(otpAccountType)),
    notes: useHasItems(useSummaries(noteType)),
  };
  const kinds = EXPORT_KINDS.filter((kind) => hasItems[kind]);
  const selectedKind = chosenKind ?? kinds[0];

  if (!selectedKind) {
    return (
      <Screen header={header} isScrollable={false}>
        <EmptyState icon={FileOutput} title={t('export.emptyTitle')} message={t('export.emptyMessage')}>
          <Button variant="secondary" label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} onPress={() => onExport(selectedKind)} />}
    >
      <Banner
        color="orange"
        icon={TriangleAlert}
        title={t('export.warningTitle')}
        message={t('export.warningMessage')}
        actions={[{ label: t('export.makeBackup'), onPress: () => router.replace('/backup/export') }]}
      />
      <SectionHeader title={t('export.choose')} />
      <Card dividerInset="tile">
        {kinds.map((kind) => (
          <RadioRow
            key={kind}
            leading={<IconTile icon={EXPORT_KIND_ICONS[kind]} />}
            title={t(`export.kinds.${kind}.title`)}
            description={t(`export.kinds.${kind}.description`)}
            isSelected={kind === selectedKind}
            onPress={() => onChoose(kind)}
          />
        ))}
      </Card>
      <Text variant="secondary" color="textMuted" style={styles.footnote}>
        {t('export.notIncluded')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
