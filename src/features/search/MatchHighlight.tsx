import { Fragment } from 'react';
import { Text as NativeText } from 'react-native';

import { findMatchRanges } from '../../core/search/searchText';
import { useTheme } from '../../ui/theme';

/** Render inside a `Text`, whose font the highlighted ranges inherit. */
export function MatchHighlight({ text, terms }: { text: string; terms: readonly string[] }) {
  const { colors } = useTheme();
  const ranges = findMatchRanges(text, terms);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText
            testID="search-match"
            style={{ color: colors.accent, backgroundColor: colors.accentMuted }}
          >
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
