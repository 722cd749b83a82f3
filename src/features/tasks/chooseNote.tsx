import NotebookText from 'lucide-react-native/icons/notebook-text';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { noteType } from '../../core/notes/note';
import { filterByTerms, parseSearchTerms } from '../../core/search/searchText';
import { Card } from '../../ui/Card';
import { RadioRow } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { Text } from '../../ui/Text';
import { useActiveSummaries } from '../shell/vaultHooks';

/** The sheet is not virtualized; the search reaches the other notes. */
const MAX_LISTED_NOTE_COUNT = 30;

interface NoteChoiceSheetProps {
  selectedId: string | null;
  onChoose: (noteId: string | null) => void;
}

function NoteChoiceSheet({ selectedId, onChoose }: NoteChoiceSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const notes = useActiveSummaries(noteType);
  const matches = filterByTerms(notes, parseSearchTerms(query));

  if (notes.length === 0) return <SheetContent title={t('tasks.linkedNote')} message={t('tasks.noNotes')} />;
  return (
    <SheetContent title={t('tasks.linkedNote')}>
      <SearchField label={t('tasks.searchNotes')} value={query} onChangeText={setQuery} />
      <Card dividerInset="icon">
        <RadioRow
          icon={Unlink}
          title={t('common.none')}
          isSelected={!selectedId}
          onPress={() => onChoose(null)}
        />
        {matches.slice(0, MAX_LISTED_NOTE_COUNT).map(({ id, title }) => (
          <RadioRow
            key={id}
            icon={NotebookText}
            title={title || t('common.untitled')}
            isSelected={id === selectedId}
            onPress={() => onChoose(id)}
          />
        ))}
      </Card>
      {(matches.length === 0 || matches.length > MAX_LISTED_NOTE_COUNT) && (
        <Text variant="secondary" color="textMuted" isCentered>
          {t(matches.length === 0 ? 'common.noResultsTitle' : 'tasks.moreNotes')}
        </Text>
      )}
    </SheetContent>
  );
}

/** Resolves to a note id, to null for no note, or to undefined when the sheet is dismissed. */
export function chooseNote(selectedId: string | null): Promise<string | null | undefined> {
  return presentSheet<string | null>((close) => <NoteChoiceSheet selectedId={selectedId} onChoose={close} />);
}
