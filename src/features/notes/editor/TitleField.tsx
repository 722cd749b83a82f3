import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_NOTE_TITLE_LENGTH } from '../../../core/notes/note';
import type { NoteSession } from '../../../core/notes/noteSession';
import { Text } from '../../../ui/Text';
import { PRIVATE_INPUT_PROPS } from '../../../ui/TextField';
import { useIsRightToLeft, useTheme } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../../ui/tokens';

/** Longer titles drop a size. */
const MAX_LARGE_TITLE_LENGTH = 36;

export function TitleField({ session, onSubmit }: { session: NoteSession; onSubmit: () => void }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  const [title, setTitle] = useState(session.draft.title);
  const [isBlankNote] = useState(() => session.state.getState().saveStatus === 'empty');
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle';

  function handleChange(text: string) {
    if (text === `${title}\n`) return onSubmit();
    const singleLine = text.replace(/\n/g, ' ');
    setTitle(singleLine);
    session.setTitle(singleLine);
  }

  return (
    <View style={styles.field}>
      {/* The invisible copy gives the input its height, up to three lines. */}
      <Text aria-hidden variant={variant} numberOfLines={3} style={styles.sizer}>
        {`${title}\u200b`}
      </Text>
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        aria-label={t('notes.editor.title')}
        placeholder={t('notes.editor.title')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.3}
        // An imported title may be longer, and must not be cut.
        maxLength={Math.max(MAX_NOTE_TITLE_LENGTH, title.length)}
        multiline
        autoFocus={isBlankNote}
        returnKeyType="next"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={onSubmit}
        value={title}
        onChangeText={handleChange}
        style={[typography[variant], styles.input, { color: colors.text, textAlign }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: spacing.xs },
  sizer: { opacity: 0 },
  input: { position: 'absolute', inset: 0, padding: 0, paddingTop: 0, textAlignVertical: 'top' },
});
