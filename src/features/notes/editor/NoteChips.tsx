import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderIcon from 'lucide-react-native/icons/folder';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { folderType } from '../../../core/notes/folder';
import { noteType } from '../../../core/notes/note';
import type { NoteSession } from '../../../core/notes/noteSession';
import { Chip, ChipRow } from '../../../ui/Chip';
import { SheetContent } from '../../../ui/SheetContent';
import { presentSheet } from '../../../ui/sheetStore';
import { useAction } from '../../shell/useAction';
import { useSummary } from '../../shell/vaultHooks';
import { NoteTasks } from '../../tasks/NoteTasks';
import { useNoteTaskCount } from '../../tasks/useNoteTaskCount';
import { chooseColor, ColorDot } from '../noteColors';
import { useFolderPicker } from '../useFolderPicker';

/** The folder, colour, linked tasks and lock of the open note. */
export function NoteChips({ session, onPressLock }: { session: NoteSession; onPressLock: () => void }) {
  const { t } = useTranslation();
  const { noteId } = session;
  const summary = useSummary(noteType, noteId);
  const initialProperties = useStore(session.state, (state) => state.initialProperties);
  const { folderId, color } = summary ?? initialProperties;
  const folder = useSummary(folderType, folderId);
  const taskCount = useNoteTaskCount(noteId);
  const { chooseFolder } = useFolderPicker();

  const [changeFolder] = useAction(async () => {
    const chosenId = await chooseFolder(folder?.id ?? null);
    if (chosenId !== undefined) await session.updateProperties({ folderId: chosenId });
  });
  const [changeColor] = useAction(async () => {
    const chosenColor = await chooseColor(color);
    if (chosenColor) await session.updateProperties({ color: chosenColor });
  });
  const [showTasks] = useAction(async () => {
    await session.ensureRecord();
    await presentSheet(() => (
      <SheetContent title={t('notes.editor.linkedTasks')}>
        <NoteTasks noteId={noteId} />
      </SheetContent>
    ));
  });

  return (
    <ChipRow>
      {summary && summary.lockMode !== 'none' && (
        <Chip icon={LockKeyhole} label={t('notes.locked')} isLabelHidden onPress={onPressLock} />
      )}
      <Chip icon={FolderIcon} label={folder?.name ?? t('notes.folders.none')} onPress={changeFolder} />
      <Chip
        icon={Palette}
        leading={color === 'none' ? undefined : <ColorDot color={color} size={12} />}
        label={t(color === 'none' ? 'notes.color' : `notes.colors.${color}`)}
        onPress={changeColor}
      />
      <Chip
        icon={CircleCheck}
        label={taskCount > 0 ? t('notes.taskCount', { count: taskCount }) : t('common.tabs.tasks')}
        onPress={showTasks}
      />
    </ChipRow>
  );
}
