import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PageHeading } from '../../ui/PageHeading';
import { ProgressPanel } from '../../ui/ProgressPanel';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { IconTile } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { goBack } from '../shell/navigation';
import { ImportHeader } from './ImportHeader';
import type { Refusal } from './useImportFlow';
import { useRefusalText } from './useRefusalText';

const MAX_LISTED_REFUSAL_COUNT = 5;

function CancelButton({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  return <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />;
}

export function ReadingStep({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen header={<ImportHeader />} isScrollable={false} footer={<CancelButton onCancel={onCancel} />}>
      <EmptyState
        icon={FileSearch}
        color="blue"
        title={t('transfer.reading')}
        message={t('transfer.nothingChanged')}
      >
        <ActivityIndicator color={colors.accent} />
      </EmptyState>
    </Screen>
  );
}

export function ImportingStep({ fraction, onCancel }: { fraction: number; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ImportHeader />} footer={<CancelButton onCancel={onCancel} />}>
      <View style={styles.centered}>
        <ProgressPanel
          fraction={fraction}
          title={t('transfer.importing')}
          detail={t('transfer.importingDetail')}
        />
      </View>
    </Screen>
  );
}

export function RefusedStep({
  refusals,
  onPickFiles,
}: {
  refusals: readonly Refusal[];
  onPickFiles: () => void;
}) {
  const { t } = useTranslation();
  const getRefusalText = useRefusalText();
  useAnnouncement(t('transfer.refusedTitle'));
  return (
    <Screen
      header={<ImportHeader />}
      footer={<Button label={t('transfer.chooseAnotherFile')} onPress={onPickFiles} />}
    >
      <View style={styles.centered}>
        <PageHeading
          emblem={<IconTile icon={FileX} color="red" size={96} />}
          title={t('transfer.refusedTitle')}
          message={t('transfer.nothingChanged')}
        />
        {refusals.slice(0, MAX_LISTED_REFUSAL_COUNT).map(({ fileName, error }, index) => (
          <Banner key={index} color="red" title={fileName} message={getRefusalText(error)} />
        ))}
      </View>
    </Screen>
  );
}

interface DoneStepProps {
  itemCount: number;
  hasUnencryptedFile: boolean;
  hasLeftOutItems: boolean;
}

export function DoneStep({ itemCount, hasUnencryptedFile, hasLeftOutItems }: DoneStepProps) {
  const { t } = useTranslation();
  const title = t('transfer.done.title', { count: itemCount });
  useAnnouncement(title);
  return (
    <Screen header={<ImportHeader />} footer={<Button label={t('common.done')} onPress={goBack} />}>
      <View style={styles.centered}>
        <PageHeading
          emblem={<IconTile icon={Check} size={96} />}
          title={title}
          message={t('transfer.done.message')}
        />
        {hasUnencryptedFile && (
          <Banner
            color="orange"
            icon={TriangleAlert}
            title={t('transfer.done.deleteTitle')}
            message={t('transfer.done.deleteMessage')}
          />
        )}
        {hasLeftOutItems && <Banner color="blue" icon={Archive} message={t('transfer.done.leftOut')} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.xxl },
});
