import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { confirmAction, type MenuAction, showMenu } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import type { LucideIcon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ItemRow } from '../../ui/ItemRow';
import { Screen } from '../../ui/Screen';
import { SectionedList } from '../../ui/SectionedList';
import { IconTile } from '../../ui/Tile';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { promptForName } from './promptForName';

export interface Group {
  id: string;
  name: string;
  icon: LucideIcon;
  itemCount: number;
}

interface OrganizeScreenProps {
  /** Selects the text under `settings`. */
  kind: 'folders' | 'categories';
  emptyIcon: LucideIcon;
  groups: readonly Group[];
  maxNameLength: number;
  onCreate: (name: string) => Promise<unknown>;
  onRename: (id: string, name: string) => Promise<void>;
  onReorder: (orderedIds: string[]) => Promise<void>;
  onDelete: (id: string) => Promise<void>;
  createExtraAction?: (group: Group) => MenuAction;
}

/** Adds, renames, reorders and deletes folders or categories. */
export function OrganizeScreen(props: OrganizeScreenProps) {
  const { kind, emptyIcon, groups, maxNameLength: maxLength, createExtraAction } = props;
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);

  const [createGroup] = useAction(async () => {
    const name = await promptForName({ title: t(`settings.${kind}.new`), maxLength });
    if (name !== undefined) await props.onCreate(name);
  });

  const [renameGroup] = useAction(async (group: Group) => {
    const name = await promptForName({
      title: t('settings.organize.rename'),
      initialName: group.name,
      maxLength,
    });
    // Saving an unchanged name would stop a built-in category from following the language.
    if (name !== undefined && name !== group.name) await props.onRename(group.id, name);
  });

  const [moveGroup] = useAction((group: Group, offset: number) => {
    const orderedIds = groups.map(({ id }) => id).filter((id) => id !== group.id);
    orderedIds.splice(groups.indexOf(group) + offset, 0, group.id);
    return props.onReorder(orderedIds);
  });

  const [deleteGroup] = useAction(async (group: Group) => {
    const isConfirmed = await confirmAction({
      title: t('settings.organize.deleteTitle', { name: group.name }),
      message: t(`settings.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await props.onDelete(group.id);
  });

  function showGroupMenu(group: Group) {
    showMenu({
      title: group.name,
      actions: [
        { title: t('settings.organize.rename'), icon: Pencil, onPress: () => renameGroup(group) },
        createExtraAction?.(group) ?? false,
        { title: t('common.delete'), icon: Trash, isDestructive: true, onPress: () => deleteGroup(group) },
      ],
    });
  }

  function renderMoveButtons(group: Group) {
    return (
      <View style={styles.moveButtons}>
        <IconButton
          variant="plain"
          color="accent"
          icon={ArrowUp}
          label={t('settings.organize.moveUp', { name: group.name })}
          isDisabled={group === groups[0]}
          onPress={() => moveGroup(group, -1)}
        />
        <IconButton
          variant="plain"
          color="accent"
          icon={ArrowDown}
          label={t('settings.organize.moveDown', { name: group.name })}
          isDisabled={group === groups.at(-1)}
          onPress={() => moveGroup(group, 1)}
        />
      </View>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationHeader title={t(`settings.${kind}.title`)}>
          {!isReordering && groups.length > 1 && (
            <IconButton
              icon={ArrowUpDown}
              label={t('settings.organize.reorder')}
              onPress={() => setIsReordering(true)}
            />
          )}
        </NavigationHeader>
      }
      footer={
        isReordering ? (
          <Button label={t('common.done')} onPress={() => setIsReordering(false)} />
        ) : (
          <Button icon={Plus} label={t(`settings.${kind}.new`)} onPress={createGroup} />
        )
      }
    >
      {groups.length === 0 ? (
        <EmptyState
          icon={emptyIcon}
          title={t(`settings.${kind}.emptyTitle`)}
          message={t(`settings.${kind}.emptyMessage`)}
        />
      ) : (
        <SectionedList
          sections={[{ key: kind, items: groups }]}
          renderItem={(group) => (
            <ItemRow
              tile={<IconTile icon={group.icon} />}
              title={group.name}
              subtitle={t(`settings.${kind}.itemCount`, { count: group.itemCount })}
              hasChevron={!isReordering}
              onPress={isReordering ? undefined : () => showGroupMenu(group)}
              action={isReordering && renderMoveButtons(group)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ moveButtons: { flexDirection: 'row' } });
