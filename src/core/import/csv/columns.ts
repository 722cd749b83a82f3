export const ASSIGNABLE_FIELDS = [
  'title',
  'url',
  'username',
  'password',
  'otp',
  'notes',
  'category',
] as const;

export type AssignableField = (typeof ASSIGNABLE_FIELDS)[number];

export interface ColumnAssignment {
  hasHeaderRow: boolean;
  /** By column index. A column with null is kept as a custom field. */
  fields: (AssignableField | null)[];
}
