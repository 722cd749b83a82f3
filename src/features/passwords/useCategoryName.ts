import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type Category, isBuiltInCategoryId } from '../../core/entries/category';

/** Returns a function that names a category. A built-in one follows the language until it is renamed. */
export function useCategoryName(): (category: Pick<Category, 'id' | 'name'>) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ id, name }) => name ?? t(isBuiltInCategoryId(id) ? `common.categories.${id}` : 'common.untitled'),
    [t],
  );
}
