import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Palette from 'lucide-react-native/icons/palette';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NoteColor } from '../../../core/notes/note';
import type { NoteFilter } from '../../../core/notes/noteFilter';
import { Chip, ChipRow } from '../../../ui/Chip';
import { chooseOption } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { SearchField } from '../../../ui/SearchField';
import { spacing } from '../../../ui/tokens';
import { useAction } from '../../shell/useAction';
import { getColorOptions } from '../noteColors';
import { useFolderPicker } from '../useFolderPicker';

interface NoteFilterBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  filter: NoteFilter;
  onChangeFilter: (filter: NoteFilter) => void;
}

export function NoteFilterBar({ query, onChangeQuery, filter, onChangeFilter }: NoteFilterBarProps) {
  const { t } = useTranslation();
  const { folders, promptForFolder } = useFolderPicker();
  const [createFolder] = useAction(promptForFolder);
  const [changeColor] = useAction(async () => {
    const choice = await chooseOption<NoteColor | 'any'>({
      title: t('notes.list.filterByColor'),
      selectedValue: filter.color ?? 'any',
      options: [{ value: 'any', title: t('notes.list.anyColor'), icon: Palette }, ...getColorOptions()],
    });
    if (choice) onChangeFilter({ ...filter, color: choice === 'any' ? undefined : choice });
  });

  const renderFolderChip = ({ id, name }: { id: NoteFilter['folderId']; name: string }) => (
    <Chip
      key={id}
      label={name}
      isSelected={filter.folderId === id}
      onPress={() => onChangeFilter({ ...filter, folderId: id })}
      onLongPress={() => router.push('/folders')}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField label={t('notes.list.search')} value={query} onChangeText={onChangeQuery} />
        </View>
        <IconButton
          icon={Palette}
          label={t('notes.list.filterByColor')}
          color={filter.color && 'accent'}
          onPress={changeColor}
        />
      </View>
      <ChipRow>
        {filter.color && (
          <Chip
            isSelected
            icon={X}
            label={t(`notes.colors.${filter.color}`)}
            onPress={() => onChangeFilter({ ...filter, color: undefined })}
          />
        )}
        {renderFolderChip({ id: undefined, name: t('notes.list.all') })}
        {folders.map(renderFolderChip)}
        <Chip
          icon={FolderPlus}
          label={t('notes.folders.create')}
          isLabelHidden={folders.length > 0}
          onPress={createFolder}
        />
        {folders.length > 0 && renderFolderChip({ id: null, name: t('notes.folders.none') })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
