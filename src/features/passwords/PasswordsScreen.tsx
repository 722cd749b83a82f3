import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENTRY_TYPES, type EntrySummary } from '../../core/entries/entry';
import { Button } from '../../ui/Button';
import { showMenu } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingButton } from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SectionedList } from '../../ui/SectionedList';
import { spacing } from '../../ui/tokens';
import { HealthCard } from '../audit/HealthCard';
import { showGenerator } from '../generator/GeneratorSheet';
import { NoSearchResults, WidenSearchRow } from '../search/WidenSearch';
import { TabHeader } from '../shell/headers';
import { EntryRow } from './EntryRow';
import { ENTRY_TYPE_TILES } from './EntryTile';
import { useEntrySections } from './useEntrySections';

function renderEntry(entry: EntrySummary) {
  return <EntryRow entry={entry} />;
}

export function PasswordsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sections = useEntrySections(deferredQuery);
  const isSearching = deferredQuery.trim() !== '';

  function showAddMenu() {
    showMenu({
      title: t('passwords.addItem'),
      actions: ENTRY_TYPES.map((type) => ({
        title: t(`passwords.types.${type}`),
        description: t(`passwords.typeHints.${type}`),
        icon: ENTRY_TYPE_TILES[type].icon,
        onPress: () => router.push({ pathname: '/entries/edit', params: { type } }),
      })),
    });
  }

  function showMoreMenu() {
    showMenu({
      actions: [
        { title: t('passwords.generator.title'), icon: WandSparkles, onPress: showGenerator },
        { title: t('passwords.manageCategories'), icon: Tags, onPress: () => router.push('/categories') },
        { title: t('common.importFromAnotherApp'), icon: Download, onPress: () => router.push('/import') },
        { title: t('common.trash'), icon: Trash, onPress: () => router.push('/trash?kind=entry') },
      ],
    });
  }

  const header = (
    <TabHeader title={t('common.tabs.passwords')}>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={showMoreMenu} />
    </TabHeader>
  );

  if (sections.length === 0 && !isSearching) {
    return (
      <Screen header={header} isScrollable={false}>
        <EmptyState
          icon={ENTRY_TYPE_TILES.login.icon}
          sideIcons={[ENTRY_TYPE_TILES.card.icon, ENTRY_TYPE_TILES.identity.icon]}
          title={t('passwords.emptyTitle')}
          message={t('passwords.emptyMessage')}
        >
          <Button icon={Plus} label={t('passwords.addItem')} onPress={showAddMenu} />
          <Button
            variant="plain"
            label={t('common.importFromAnotherApp')}
            onPress={() => router.push('/import')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.search}>
        <SearchField label={t('passwords.search')} value={query} onChangeText={setQuery} />
      </View>
      {sections.length === 0 ? (
        <NoSearchResults query={query} />
      ) : (
        <SectionedList
          scrollResetKey={deferredQuery}
          sections={sections}
          renderItem={renderEntry}
          header={
            isSearching ? <WidenSearchRow query={deferredQuery} /> : <HealthCard style={styles.healthCard} />
          }
        />
      )}
      <FloatingButton icon={Plus} label={t('passwords.addItem')} onPress={showAddMenu} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  healthCard: { marginBottom: spacing.md },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
