import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../ui/dialogs';
import { usePorts } from '../shell/appContext';
import { useAction } from '../shell/useAction';

/** Returns the `onMove` of a `ReorderList`, and the menu actions that move a row without dragging. */
export function useReorder(itemCount: number, saveMove: (id: string, targetIndex: number) => Promise<void>) {
  const { t } = useTranslation();
  const { system } = usePorts();

  const [moveItem] = useAction(async (id: string, targetIndex: number) => {
    await saveMove(id, targetIndex);
    system.playHaptic('selection');
  });

  function createMoveActions(id: string, index: number): MenuAction[] {
    const lastIndex = itemCount - 1;
    const moves = [
      { icon: ArrowUpToLine, name: 'moveToTop', targetIndex: 0, isAvailable: index > 1 },
      { icon: ArrowUp, name: 'moveUp', targetIndex: index - 1, isAvailable: index > 0 },
      { icon: ArrowDown, name: 'moveDown', targetIndex: index + 1, isAvailable: index < lastIndex },
      {
        icon: ArrowDownToLine,
        name: 'moveToBottom',
        targetIndex: lastIndex,
        isAvailable: index < lastIndex - 1,
      },
    ] as const;
    return moves
      .filter(({ isAvailable }) => isAvailable)
      .map(({ icon, name, targetIndex }) => ({
        icon,
        title: t(`settings.organize.${name}`),
        onPress: () => moveItem(id, targetIndex),
      }));
  }

  return { moveItem, createMoveActions };
}
