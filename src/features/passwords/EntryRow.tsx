import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySummary } from '../../core/entries/entry';
import { IconButton } from '../../ui/IconButton';
import { ItemRow } from '../../ui/ItemRow';
import { EntryTile } from './EntryTile';
import { useEntryActions } from './useEntryActions';

interface EntryRowProps {
  entry: EntrySummary;
  renderText?: (text: string) => ReactNode;
}

/** A tap opens the entry, the button copies its main value and a long press offers the others. */
export const EntryRow = memo(function EntryRow({ entry, renderText }: EntryRowProps) {
  const { t } = useTranslation();
  const { copyPrimaryField, showQuickMenu } = useEntryActions(entry);
  const title = entry.title || t('common.untitled');
  return (
    <ItemRow
      tile={<EntryTile entry={entry} />}
      title={title}
      subtitle={entry.subtitle || entry.hostname}
      renderText={renderText}
      onPress={() => router.push(`/entries/${entry.id}`)}
      onLongPress={showQuickMenu}
      action={
        entry.primaryField && (
          <IconButton
            variant="plain"
            icon={Copy}
            label={`${t(`passwords.copy.${entry.primaryField}`)}, ${title}`}
            onPress={copyPrimaryField}
          />
        )
      }
    />
  );
});
