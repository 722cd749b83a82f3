import { z } from 'zod';

import { entityFields, type RecordType } from '../storage/recordType';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export const categorySchema = z.object({
  ...entityFields,
  /** Null for a built-in category that was not renamed; its name then follows the language. */
  name: z.string().min(1).max(MAX_CATEGORY_NAME_LENGTH).nullable(),
  icon: z.string(),
  sortOrder: z.number(),
});

export type Category = z.infer<typeof categorySchema>;

export const categoryType: RecordType<Category, Category> = {
  name: 'category',
  schema: categorySchema,
  summaryVersion: 1,
  summarize: (category) => category,
};

/** The keys are the record ids, which are equal in every vault so that a merge does not duplicate them. */
const BUILT_IN_CATEGORY_ICONS = {
  banking: 'landmark',
  social: 'users',
  work: 'briefcase',
  shopping: 'shopping-bag',
  personal: 'house',
} as const;

export type BuiltInCategoryId = keyof typeof BUILT_IN_CATEGORY_ICONS;

export function isBuiltInCategoryId(id: string): id is BuiltInCategoryId {
  return Object.hasOwn(BUILT_IN_CATEGORY_ICONS, id);
}

/** Timestamps are 0, so an edited copy from a backup wins a merge into a new vault. */
export const BUILT_IN_CATEGORIES: readonly Category[] = Object.entries(BUILT_IN_CATEGORY_ICONS).map(
  ([id, icon], sortOrder) => ({ id, name: null, icon, sortOrder, createdAt: 0, updatedAt: 0 }),
);
