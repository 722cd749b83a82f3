import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRASH_KINDS, type TrashKind, TrashService } from '../../core/trash/trashService';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { confirmAction } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SectionedList } from '../../ui/SectionedList';
import { spacing } from '../../ui/tokens';
import { useCodesGate } from '../authenticator/useCodesGate';
import { KIND_TITLE_KEYS } from '../search/kindTitles';
import { LockedCodesCard } from '../search/LockedCodesCard';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { TrashRow } from './TrashRow';
import { useTrashItems } from './useTrashItems';

export function TrashScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ kind?: string }>();
  const trash = useService(TrashService);
  const codesGate = useCodesGate();
  const itemsByKind = useTrashItems();

  const selectedKind = TRASH_KINDS.find((kind) => kind === parameters.kind);
  const kinds = (selectedKind ? [selectedKind] : TRASH_KINDS).filter((kind) => itemsByKind[kind].length > 0);
  const hasHiddenCodes = !codesGate.isOpen && kinds.includes('otpAccount');
  const sections = kinds
    .filter((kind) => codesGate.isOpen || kind !== 'otpAccount')
    .map((kind) => ({ key: kind, title: t(KIND_TITLE_KEYS[kind]), items: itemsByKind[kind] }));

  const [purgeItems, isEmptying] = useAction((idsByKind: Partial<Record<TrashKind, string[]>>) =>
    trash.purgeItems(idsByKind),
  );

  // Only the listed items are deleted, never those behind the filter or the codes gate.
  async function emptyTrash() {
    const isConfirmed = await confirmAction({
      title: t('settings.trash.emptyConfirmation', {
        count: sections.reduce((count, { items }) => count + items.length, 0),
      }),
      message: t('settings.trash.deleteMessage'),
      confirmLabel: t('settings.trash.deleteForGood'),
      isDestructive: true,
    });
    if (isConfirmed)
      purgeItems(Object.fromEntries(sections.map(({ key, items }) => [key, items.map(({ id }) => id)])));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationHeader title={t('common.trash')}>
          {sections.length > 0 && (
            <Button
              variant="neutral"
              isCompact
              label={t('settings.trash.empty')}
              isBusy={isEmptying}
              onPress={() => void emptyTrash()}
            />
          )}
        </NavigationHeader>
      }
    >
      <View style={styles.filter}>
        <ChipRow>
          <Chip
            label={t('settings.trash.all')}
            isSelected={!selectedKind}
            onPress={() => router.setParams({ kind: undefined })}
          />
          {TRASH_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(KIND_TITLE_KEYS[kind])}
              isSelected={kind === selectedKind}
              onPress={() => router.setParams({ kind })}
            />
          ))}
        </ChipRow>
      </View>
      {kinds.length === 0 ? (
        <EmptyState
          icon={Trash}
          title={t('settings.trash.emptyTitle')}
          message={t('settings.trash.emptyMessage')}
        />
      ) : (
        <SectionedList
          sections={sections}
          renderItem={(item) => <TrashRow item={item} />}
          footer={hasHiddenCodes ? <LockedCodesCard onPress={codesGate.requestAccess} /> : null}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
