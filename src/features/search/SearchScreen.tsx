import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { memo, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ItemRow } from '../../ui/ItemRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SectionedList } from '../../ui/SectionedList';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { AccountRow } from '../authenticator/AccountRow';
import { useCodesGate } from '../authenticator/useCodesGate';
import { EntryRow } from '../passwords/EntryRow';
import { goBack } from '../shell/navigation';
import { TaskResultRow } from '../tasks/TaskResultRow';
import { KIND_TITLE_KEYS } from './kindTitles';
import { LockedCodesCard } from './LockedCodesCard';
import { MatchHighlight } from './MatchHighlight';
import { NoteTile } from './NoteTile';
import { useGlobalQuery } from './searchQuery';
import { type SearchResult, useSearchResults } from './useSearchResults';

function NoteSearchProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <ActivityIndicator color={colors.textMuted} />
      <Text variant="secondary" color="textMuted">
        {t('search.searchingNotes')}
      </Text>
    </View>
  );
}

const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const codesGate = useCodesGate();
  const { terms, sections, isLoading, getExcerpt } = useSearchResults(query, codesGate.isOpen);
  const renderText = useCallback((text: string) => <MatchHighlight text={text} terms={terms} />, [terms]);

  function renderResult({ kind, summary }: SearchResult) {
    switch (kind) {
      case 'note':
        return (
          <ItemRow
            tile={<NoteTile note={summary} />}
            title={summary.title || t('common.untitled')}
            subtitle={summary.lockMode === 'none' ? getExcerpt(summary) : t('search.lockedNote')}
            renderText={renderText}
            onPress={() => router.push(`/notes/${summary.id}`)}
          />
        );
      case 'entry':
        return <EntryRow entry={summary} renderText={renderText} />;
      case 'otpAccount':
        return <AccountRow account={summary} renderText={renderText} />;
      case 'task':
        return <TaskResultRow task={summary} renderText={renderText} />;
    }
  }

  if (terms.length === 0 && !isLoading) {
    return (
      <EmptyState
        icon={TextSearch}
        sideIcons={[NotebookText, KeyRound]}
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }

  // Shown for every query, so that its presence does not reveal which accounts exist.
  const lockedCodesCard = codesGate.isOpen ? null : <LockedCodesCard onPress={codesGate.requestAccess} />;
  if (sections.length === 0 && !isLoading) {
    return (
      <>
        <View style={styles.gutter}>{lockedCodesCard}</View>
        <EmptyState
          icon={SearchX}
          title={t('common.noResultsTitle')}
          message={t('common.noResultsMessage')}
        />
      </>
    );
  }
  return (
    <SectionedList<SearchResult>
      sections={sections.map((section) => ({ ...section, title: t(KIND_TITLE_KEYS[section.key]) }))}
      renderItem={renderResult}
      footer={
        <>
          {lockedCodesCard}
          {isLoading && <NoteSearchProgress />}
        </>
      }
    />
  );
});

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useGlobalQuery();
  const deferredQuery = useDeferredValue(query);
  const header = (
    <View style={styles.header}>
      <View style={styles.field}>
        <SearchField
          label={t('common.searchEverything')}
          value={query}
          onChangeText={setQuery}
          autoFocus={query === ''}
        />
      </View>
      <Button variant="plain" isCompact label={t('common.cancel')} onPress={goBack} />
    </View>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  field: { flex: 1 },
  gutter: { paddingHorizontal: spacing.lg },
  progress: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
