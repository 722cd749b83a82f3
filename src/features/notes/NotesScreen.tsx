import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { folderType } from '../../core/notes/folder';
import { noteType } from '../../core/notes/note';
import { applyNoteFilter, type NoteFilter } from '../../core/notes/noteFilter';
import { Button } from '../../ui/Button';
import { showMenu } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingButton } from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { NoSearchResults, WidenSearchRow } from '../search/WidenSearch';
import { TabHeader } from '../shell/headers';
import { useSummaries } from '../shell/vaultHooks';
import { NoteFilterBar } from './list/NoteFilterBar';
import { NoteGrid } from './list/NoteGrid';
import { SelectionHeader } from './list/SelectionHeader';
import { useNoteSelection } from './list/useNoteSelection';
import { useNoteSearch } from './useNoteSearch';

/** The new note takes the folder and colour of the filter, so that it appears in the list. */
function createNote({ folderId, color }: NoteFilter = {}): void {
  router.navigate({
    pathname: '/notes/new',
    params: { ...(folderId && { folderId }), ...(color && { color }) },
  });
}

function NotesHeader() {
  const { t } = useTranslation();
  const showActions = () =>
    showMenu({
      actions: [
        { title: t('notes.folders.manage'), icon: FolderCog, onPress: () => router.push('/folders') },
        { title: t('common.importFromAnotherApp'), icon: Download, onPress: () => router.push('/import') },
        { title: t('common.trash'), icon: Trash2, onPress: () => router.push('/trash?kind=note') },
      ],
    });
  return (
    <TabHeader title={t('common.tabs.notes')}>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={showActions} />
    </TabHeader>
  );
}

function NoNotes() {
  const { t } = useTranslation();
  return (
    <Screen header={<NotesHeader />} isScrollable={false}>
      <EmptyState
        icon={NotebookPen}
        sideIcons={[ImageIcon, Lock]}
        title={t('notes.list.emptyTitle')}
        message={t('notes.list.emptyMessage')}
      >
        <Button icon={Plus} label={t('notes.list.create')} onPress={createNote} />
        <Button
          variant="plain"
          label={t('common.importFromAnotherApp')}
          onPress={() => router.push('/import')}
        />
      </EmptyState>
    </Screen>
  );
}

function NoMatches({
  query,
  isLoading,
  onShowAll,
}: {
  query: string;
  isLoading: boolean;
  onShowAll: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isLoading)
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('notes.list.searching')}
        color={colors.accent}
        style={styles.fill}
      />
    );
  if (query !== '') return <NoSearchResults query={query} />;
  return (
    <EmptyState
      icon={FolderOpen}
      title={t('notes.list.filteredTitle')}
      message={t('notes.list.filteredMessage')}
    >
      <Button variant="secondary" label={t('notes.list.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

function NoteBrowser() {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const [chosenFilter, setFilter] = useState<NoteFilter>({});
  const folders = useSummaries(folderType);
  const { query, terms, notes: matches, isLoading, getExcerpt } = useNoteSearch(typedQuery);

  const { filter, notes } = useMemo(() => {
    const folderIds = new Set(folders.map(({ id }) => id));
    const isFolderGone = chosenFilter.folderId ? !folderIds.has(chosenFilter.folderId) : folderIds.size === 0;
    const validFilter = isFolderGone ? { color: chosenFilter.color } : chosenFilter;
    return { filter: validFilter, notes: applyNoteFilter(matches, validFilter, folderIds) };
  }, [matches, chosenFilter, folders]);
  const { selectedNotes, selectedIds, toggleSelection, selectAll, clearSelection } = useNoteSelection(notes);
  const isSelecting = selectedNotes.length > 0;

  return (
    <Screen
      isScrollable={false}
      header={
        isSelecting ? (
          <SelectionHeader selectedNotes={selectedNotes} onSelectAll={selectAll} onClear={clearSelection} />
        ) : (
          <NotesHeader />
        )
      }
    >
      <NoteFilterBar
        query={typedQuery}
        onChangeQuery={setTypedQuery}
        filter={filter}
        onChangeFilter={setFilter}
      />
      {notes.length > 0 ? (
        <NoteGrid
          key={`${filter.folderId}/${filter.color}`}
          notes={notes}
          terms={terms}
          getExcerpt={getExcerpt}
          selectedIds={selectedIds}
          onToggleSelection={toggleSelection}
          header={<WidenSearchRow query={query} />}
        />
      ) : (
        <NoMatches query={query} isLoading={isLoading} onShowAll={() => setFilter({})} />
      )}
      {!isSelecting && (
        <FloatingButton icon={Plus} label={t('notes.list.create')} onPress={() => createNote(filter)} />
      )}
    </Screen>
  );
}

export function NotesScreen() {
  const hasNotes = useSummaries(noteType).some((note) => note.deletedAt === null);
  return hasNotes ? <NoteBrowser /> : <NoNotes />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
