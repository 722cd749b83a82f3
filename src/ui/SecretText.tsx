import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text';
import { useIsRightToLeft, useTheme } from './theme';

const CHARACTER_RUN_PATTERN = /\d+|[!-/:-@[-`{-~]+|[^!-@[-`{-~]+/g;
/** Keeps trailing symbols in order inside a right-to-left layout; Android ignores `writingDirection`. */
const LEFT_TO_RIGHT_MARK = '\u200e';

/** A revealed secret: monospaced, with digits and symbols coloured. */
export function SecretText({ value, ...props }: Omit<TextProps, 'children'> & { value: string }) {
  const { hues } = useTheme();
  const mark = useIsRightToLeft() ? LEFT_TO_RIGHT_MARK : '';

  function getRunStyle(run: string) {
    if (/^\d/.test(run)) return { color: hues.blue.foreground };
    return /^[!-/:-@[-`{-~]/.test(run) ? { color: hues.orange.foreground } : undefined;
  }

  return (
    <Text variant="secret" {...props}>
      {mark}
      {value.match(CHARACTER_RUN_PATTERN)?.map((run, index) => (
        <NativeText key={index} style={getRunStyle(run)}>
          {run}
        </NativeText>
      ))}
      {mark}
    </Text>
  );
}
