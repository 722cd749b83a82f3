import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { categoryType } from '../../../core/entries/category';
import type { Entry } from '../../../core/entries/entry';
import { Button } from '../../../ui/Button';
import { showMenu } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { RemindMeRow } from '../../audit/RemindMeRow';
import { NavigationHeader } from '../../shell/headers';
import { goBack } from '../../shell/navigation';
import { UnavailableScreen } from '../../shell/UnavailableScreen';
import { useFormatters } from '../../shell/useFormatters';
import { useSummary } from '../../shell/vaultHooks';
import { useActiveEntry } from '../useActiveEntry';
import { useCategoryName } from '../useCategoryName';
import { useEntryActions } from '../useEntryActions';
import { CardDetails } from './CardDetails';
import { CardFace } from './CardFace';
import { EntryHeading } from './EntryHeading';
import { IdentityDetails } from './IdentityDetails';
import { LoginDetails } from './LoginDetails';

function EntryHeader({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { editAction, favoriteAction, trashAction } = useEntryActions(entry);

  // Leaving first keeps the screen from showing the entry as missing while it slides away.
  function leaveAndMoveToTrash() {
    goBack();
    trashAction.onPress();
  }

  return (
    <NavigationHeader>
      <IconButton
        icon={Star}
        isFilled={entry.isFavorite}
        color={entry.isFavorite ? 'accent' : 'text'}
        label={favoriteAction.title}
        onPress={favoriteAction.onPress}
      />
      <Button isCompact variant="secondary" label={editAction.title} onPress={editAction.onPress} />
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => showMenu({ actions: [{ ...trashAction, onPress: leaveAndMoveToTrash }] })}
      />
    </NavigationHeader>
  );
}

function joinParts(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function EntryDetails({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getCategoryName = useCategoryName();
  const category = useSummary(categoryType, entry.categoryId);
  const categoryName = category && getCategoryName(category);
  const updatedText = t('passwords.updated', { date: formatDate(entry.updatedAt) });
  return (
    <Screen header={<EntryHeader entry={entry} />}>
      {entry.type === 'login' && (
        <>
          <EntryHeading entry={entry} subtitle={categoryName ?? t('passwords.types.login')} />
          <LoginDetails login={entry} />
        </>
      )}
      {entry.type === 'card' && (
        <>
          <CardFace card={entry} />
          <CardDetails card={entry} />
        </>
      )}
      {entry.type === 'identity' && (
        <>
          <EntryHeading
            entry={entry}
            subtitle={joinParts([t(`passwords.documentTypes.${entry.documentType}`), categoryName])}
          />
          <IdentityDetails identity={entry} />
        </>
      )}
      <RemindMeRow entry={entry} />
      <Text variant="caption" color="textMuted" isCentered>
        {joinParts([entry.type === 'card' && categoryName, updatedText])}
      </Text>
    </Screen>
  );
}

export function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useActiveEntry(id);
  if (state.status !== 'ready') return <UnavailableScreen status={state.status} />;
  return <EntryDetails key={id} entry={state.record} />;
}
