import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { categoryType } from '../../core/entries/category';
import { type EntrySummary, entryType } from '../../core/entries/entry';
import { EntryList } from '../../core/entries/entryList';
import { EntryUsage } from '../../core/entries/entryUsage';
import type { ListSection } from '../../ui/SectionedList';
import { useService, useSummaries } from '../shell/vaultHooks';
import { useCategoryName } from './useCategoryName';

/** Read only when the screen gains focus, so that a copy never moves the rows under the user's finger. */
function useRecentIds(): readonly string[] {
  const usage = useService(EntryUsage);
  const [recentIds, setRecentIds] = useState(() => usage.getRecentIds());
  useFocusEffect(useCallback(() => setRecentIds(usage.getRecentIds()), [usage]));
  return recentIds;
}

export function useEntrySections(query: string): ListSection<EntrySummary>[] {
  const { t } = useTranslation();
  const list = useService(EntryList);
  const getCategoryName = useCategoryName();
  const recentIds = useRecentIds();
  const entries = useSummaries(entryType);
  const categories = useSummaries(categoryType);

  return useMemo(
    () =>
      list.getSections({ entries, categories, query, recentIds }).map((section) => ({
        items: section.items,
        ...(section.kind === 'category'
          ? { key: `category/${section.category.id}`, title: getCategoryName(section.category) }
          : { key: section.kind, title: t(`passwords.sections.${section.kind}`) }),
      })),
    [list, entries, categories, query, recentIds, getCategoryName, t],
  );
}
