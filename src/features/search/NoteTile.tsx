import Lock from 'lucide-react-native/icons/lock';
import NotebookText from 'lucide-react-native/icons/notebook-text';

import type { NoteSummary } from '../../core/notes/note';
import { IconTile } from '../../ui/Tile';

export function NoteTile({ note: { color, lockMode } }: { note: NoteSummary }) {
  return (
    <IconTile icon={lockMode === 'none' ? NotebookText : Lock} color={color === 'none' ? 'neutral' : color} />
  );
}
