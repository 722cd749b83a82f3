import Folder from 'lucide-react-native/icons/folder';

import { folderType, MAX_FOLDER_NAME_LENGTH } from '../../core/notes/folder';
import { FolderService } from '../../core/notes/folderService';
import { noteType } from '../../core/notes/note';
import { sortBySortOrder } from '../../core/storage/sortOrder';
import { useService, useSummaries } from '../shell/vaultHooks';
import { countByGroup } from './countByGroup';
import { OrganizeScreen } from './OrganizeScreen';

export function FoldersScreen() {
  const folderService = useService(FolderService);
  const noteCounts = countByGroup(useSummaries(noteType), (note) => note.folderId);
  const groups = sortBySortOrder(useSummaries(folderType)).map(({ id, name }) => ({
    id,
    name,
    icon: Folder,
    itemCount: noteCounts.get(id) ?? 0,
  }));
  return (
    <OrganizeScreen
      kind="folders"
      emptyIcon={Folder}
      groups={groups}
      maxNameLength={MAX_FOLDER_NAME_LENGTH}
      onCreate={(name) => folderService.createFolder(name)}
      onRename={(id, name) => folderService.renameFolder(id, name)}
      onMove={(id, targetIndex) => folderService.moveFolder(id, targetIndex)}
      onDelete={(id) => folderService.deleteFolder(id)}
    />
  );
}
