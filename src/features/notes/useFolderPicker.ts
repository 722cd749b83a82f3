import FolderIcon from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useTranslation } from 'react-i18next';

import { folderType, MAX_FOLDER_NAME_LENGTH } from '../../core/notes/folder';
import { FolderService } from '../../core/notes/folderService';
import { sortBySortOrder } from '../../core/storage/sortOrder';
import { chooseOption } from '../../ui/dialogs';
import { promptForName } from '../organize/promptForName';
import { useService, useSummaries } from '../shell/vaultHooks';

const NEW_FOLDER = Symbol('newFolder');

/** Both functions resolve to a folder id, or to undefined when the user cancels. Null is "No folder". */
export function useFolderPicker() {
  const { t } = useTranslation();
  const folderService = useService(FolderService);
  const folders = sortBySortOrder(useSummaries(folderType));

  async function promptForFolder(): Promise<string | undefined> {
    const name = await promptForName({ title: t('notes.folders.create'), maxLength: MAX_FOLDER_NAME_LENGTH });
    return name === undefined ? undefined : folderService.createFolder(name);
  }

  async function chooseFolder(selectedValue?: string | null): Promise<string | null | undefined> {
    const choice = await chooseOption<string | null | typeof NEW_FOLDER>({
      title: t('notes.folders.move'),
      selectedValue,
      options: [
        { value: null, title: t('notes.folders.none'), icon: FolderMinus },
        ...folders.map(({ id, name }) => ({ value: id, title: name, icon: FolderIcon })),
        { value: NEW_FOLDER, title: t('notes.folders.create'), icon: FolderPlus },
      ],
    });
    return choice === NEW_FOLDER ? promptForFolder() : choice;
  }

  return { folders, promptForFolder, chooseFolder };
}
