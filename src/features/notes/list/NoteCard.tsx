import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NoteSummary } from '../../../core/notes/note';
import { NoteMediaService } from '../../../core/notes/noteMediaService';
import { Icon } from '../../../ui/Icon';
import { CheckIndicator } from '../../../ui/SelectionIndicators';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { radius, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { MatchHighlight } from '../../search/MatchHighlight';
import { useFormatters } from '../../shell/useFormatters';
import { useService } from '../../shell/vaultHooks';
import { useNoteTaskCount } from '../../tasks/useNoteTaskCount';
import { MediaFrame, usePreview } from '../media/MediaFrame';
import { ColorDot } from '../noteColors';

export const CARD_GAP = 10;
const COVER_ASPECT_RATIO = 14 / 9;

function Cover({ noteId, coverId }: { noteId: string; coverId: string }) {
  const mediaService = useService(NoteMediaService);
  const preview = usePreview(coverId, () => mediaService.readCover(noteId));
  return (
    <View style={styles.cover}>
      <MediaFrame preview={preview} aspectRatio={COVER_ASPECT_RATIO} />
    </View>
  );
}

interface NoteCardProps {
  note: NoteSummary;
  excerpt: string;
  /** The search terms to highlight. */
  terms: readonly string[];
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (noteId: string) => void;
  onLongPress: (noteId: string) => void;
}

export const NoteCard = memo(function NoteCard({
  note,
  excerpt,
  terms,
  isSelected,
  onPress,
  onLongPress,
}: NoteCardProps) {
  const { t } = useTranslation();
  const { colors, hues } = useTheme();
  const date = useFormatters().formatRelativeDate(note.updatedAt);
  const taskCount = useNoteTaskCount(note.id);
  const { id, color, coverId, isPinned } = note;
  const isLocked = note.lockMode !== 'none';
  // A note without a title is known by its text.
  const title = note.title.trim() || (excerpt ? '' : t('common.untitled'));
  const label = [
    title,
    isLocked ? t('notes.locked') : excerpt,
    color !== 'none' && t(`notes.colors.${color}`),
    isPinned && t('notes.pinned'),
    taskCount > 0 && t('notes.taskCount', { count: taskCount }),
    date,
  ];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      accessibilityActions={[{ name: 'longpress', label: t('notes.selection.select') }]}
      onAccessibilityAction={() => onLongPress(id)}
      style={[
        styles.card,
        { backgroundColor: color === 'none' ? colors.surface : hues[color].background },
        isSelected && { borderColor: colors.accent },
      ]}
    >
      {coverId !== null && <Cover noteId={id} coverId={coverId} />}
      {!!title && (
        <Text variant="headline" numberOfLines={2}>
          <MatchHighlight text={title} terms={terms} />
        </Text>
      )}
      {isLocked && (
        <View style={styles.row}>
          <Icon icon={Lock} size={16} color="textMuted" />
          <Text variant="secondary" color="textMuted" style={styles.fill}>
            {t('notes.locked')}
          </Text>
        </View>
      )}
      {!!excerpt && (
        <Text variant="secondary" color={title ? 'textMuted' : 'text'} numberOfLines={coverId ? 2 : 4}>
          <MatchHighlight text={excerpt} terms={terms} />
        </Text>
      )}
      <View style={[styles.row, styles.footer]}>
        {color !== 'none' && <ColorDot color={color} size={8} />}
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.fill}>
          {date}
        </Text>
        {taskCount > 0 && (
          <>
            <Icon icon={CircleCheck} size={14} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {taskCount}
            </Text>
          </>
        )}
        {isPinned && <Icon icon={Pin} size={14} color="textMuted" />}
        {isSelected !== undefined && (
          <View style={styles.check}>
            <CheckIndicator isRound isChecked={isSelected} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 6,
    margin: CARD_GAP / 2,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  cover: { marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: { marginTop: 2 },
  fill: { flex: 1 },
  check: { marginVertical: -spacing.xs, marginEnd: -spacing.xs },
});
