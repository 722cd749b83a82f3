import { spacing } from '../../../ui/tokens';

/** Shared by the editor's page and `DocumentView`, so that text stays in position when one replaces the other. */
export const DOCUMENT_METRICS = {
  body: { fontSize: 16, lineHeight: 24 },
  headings: [
    { fontSize: 24, lineHeight: 32 },
    { fontSize: 20, lineHeight: 28 },
    { fontSize: 17, lineHeight: 24 },
  ],
  gutter: spacing.lg + spacing.xs,
  blockGap: spacing.sm,
  listIndent: 22,
  checkboxSize: 24,
  checkboxGap: spacing.md,
} as const;
