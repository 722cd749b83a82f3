import { useFocusEffect } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import type { NoteSummary } from '../../../core/notes/note';
import { type NoteProperties, NoteService } from '../../../core/notes/noteService';
import { showMenu } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { NavigationHeader } from '../../shell/headers';
import { useAction } from '../../shell/useAction';
import { useMoveToTrash } from '../../shell/useMoveToTrash';
import { useService } from '../../shell/vaultHooks';
import { chooseColor } from '../noteColors';
import { useFolderPicker } from '../useFolderPicker';

interface SelectionHeaderProps {
  selectedNotes: readonly NoteSummary[];
  onSelectAll: () => void;
  /** Must keep its identity. */
  onClear: () => void;
}

export function SelectionHeader({ selectedNotes, onSelectAll, onClear }: SelectionHeaderProps) {
  const { t } = useTranslation();
  const noteService = useService(NoteService);
  const moveToTrash = useMoveToTrash('note');
  const { chooseFolder } = useFolderPicker();
  const noteIds = selectedNotes.map(({ id }) => id);
  const arePinned = selectedNotes.every(({ isPinned }) => isPinned);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClear();
        return true;
      });
      return () => subscription.remove();
    }, [onClear]),
  );

  const updateNotes = (properties: Partial<NoteProperties>) =>
    noteService.updateProperties(noteIds, properties).then(onClear);
  const [deleteNotes] = useAction(() => moveToTrash(noteIds).then(onClear));
  const [togglePins] = useAction(() => updateNotes({ isPinned: !arePinned }));
  const [moveNotes] = useAction(async () => {
    const folderId = await chooseFolder();
    if (folderId !== undefined) await updateNotes({ folderId });
  });
  const [colorNotes] = useAction(async () => {
    const color = await chooseColor();
    if (color) await updateNotes({ color });
  });

  const showActions = () =>
    showMenu({
      actions: [
        {
          title: t(arePinned ? 'notes.unpin' : 'notes.pin'),
          icon: arePinned ? PinOff : Pin,
          onPress: togglePins,
        },
        { title: t('notes.color'), icon: Palette, onPress: colorNotes },
        { title: t('notes.selection.selectAll'), icon: ListChecks, onPress: onSelectAll },
      ],
    });

  return (
    <NavigationHeader
      kind="close"
      title={t('notes.selection.title', { total: noteIds.length })}
      onLeave={onClear}
    >
      <IconButton icon={FolderInput} label={t('notes.folders.move')} onPress={moveNotes} />
      <IconButton icon={Trash2} label={t('common.moveToTrash')} onPress={deleteNotes} />
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={showActions} />
    </NavigationHeader>
  );
}
