import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { confirmAction, type MenuAction, showMenu } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import type { LucideIcon } from '../../ui/Icon';
import { ItemRow } from '../../ui/ItemRow';
import { ReorderList } from '../../ui/ReorderList';
import { Screen } from '../../ui/Screen';
import { IconTile } from '../../ui/Tile';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { promptForName } from './promptForName';
import { useReorder } from './useReorder';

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
  onMove: (id: string, targetIndex: number) => Promise<void>;
  onDelete: (id: string) => Promise<void>;
  createExtraAction?: (group: Group) => MenuAction;
}

/** Adds, renames, reorders and deletes folders or categories. */
export function OrganizeScreen(props: OrganizeScreenProps) {
  const { kind, emptyIcon, groups, maxNameLength: maxLength, createExtraAction } = props;
  const { t } = useTranslation();
  const { moveItem, createMoveActions } = useReorder(groups.length, props.onMove);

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

  const [deleteGroup] = useAction(async (group: Group) => {
    const isConfirmed = await confirmAction({
      title: t('settings.organize.deleteTitle', { name: group.name }),
      message: t(`settings.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await props.onDelete(group.id);
  });

  function showGroupMenu(group: Group, index: number) {
    showMenu({
      title: group.name,
      actions: [
        { title: t('settings.organize.rename'), icon: Pencil, onPress: () => renameGroup(group) },
        createExtraAction?.(group) ?? false,
        ...createMoveActions(group.id, index),
        { title: t('common.delete'), icon: Trash, isDestructive: true, onPress: () => deleteGroup(group) },
      ],
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t(`settings.${kind}.title`)} />}
      footer={<Button icon={Plus} label={t(`settings.${kind}.new`)} onPress={createGroup} />}
    >
      {groups.length === 0 ? (
        <EmptyState
          icon={emptyIcon}
          title={t(`settings.${kind}.emptyTitle`)}
          message={t(`settings.${kind}.emptyMessage`)}
        />
      ) : (
        <ReorderList
          items={groups}
          onMove={moveItem}
          renderRow={(group, index, handle) => (
            <ItemRow
              tile={<IconTile icon={group.icon} />}
              title={group.name}
              subtitle={t(`settings.${kind}.itemCount`, { count: group.itemCount })}
              onPress={() => showGroupMenu(group, index)}
              action={handle}
            />
          )}
        />
      )}
    </Screen>
  );
}
