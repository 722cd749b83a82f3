import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Finding } from '../../core/audit/auditReport';
import { getExpiryTime } from '../../core/audit/expiry';
import { IconButton } from '../../ui/IconButton';
import { ItemRow } from '../../ui/ItemRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { EntryTile } from '../passwords/EntryTile';
import { useFormatters } from '../shell/useFormatters';
import { openTaskForm } from '../tasks/taskNavigation';
import { getReuseText } from './auditText';
import { type ExpiringEntry, useExpiryReminder } from './useExpiryReminder';

function RemindMeButton({ entry, expiryDate }: { entry: ExpiringEntry; expiryDate: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { task, createReminder } = useExpiryReminder(entry, expiryDate);
  if (task) {
    return (
      <IconButton
        variant="plain"
        color="accent"
        icon={BellRing}
        label={`${t('audit.reminderSet')}, ${entry.title}`}
        onPress={() => openTaskForm({ id: task.id })}
      />
    );
  }
  if (!createReminder) return null;
  return (
    <Touchable
      label={`${t('audit.remindMe')}, ${entry.title}`}
      onPress={createReminder}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.accentMuted }]}>
        <Text variant="caption" color="accent" maxFontSizeMultiplier={1.3}>
          {t('audit.remindMe')}
        </Text>
      </View>
    </Touchable>
  );
}

/** Leads to the entry's form, where the password or the expiry date is changed. */
export const FindingRow = memo(function FindingRow({ finding }: { finding: Finding }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { entry } = finding;

  function getSubtitle(): string {
    if (finding.kind === 'reused') return getReuseText(finding.reuse);
    if (finding.kind === 'weak') return t('audit.easyToGuess');
    const date = formatDate(getExpiryTime(finding.expiryDate));
    // Beside the Remind me button, a narrow screen has room for the date alone.
    return finding.kind === 'expired' ? t('audit.expired', { date }) : date;
  }

  return (
    <ItemRow
      tile={<EntryTile entry={entry} />}
      title={entry.title || t('common.untitled')}
      subtitle={getSubtitle()}
      subtitleColor={finding.kind === 'expired' ? 'danger' : 'textMuted'}
      wrapsSubtitle
      hasChevron={finding.kind !== 'expiring'}
      action={
        finding.kind === 'expiring' && (
          <RemindMeButton key={entry.id} entry={entry} expiryDate={finding.expiryDate} />
        )
      }
      onPress={() => router.push({ pathname: '/entries/edit', params: { id: entry.id } })}
    />
  );
});

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginEnd: spacing.sm },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radius.pill },
});
