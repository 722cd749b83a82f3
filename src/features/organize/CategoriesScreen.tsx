import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { categoryType, MAX_CATEGORY_NAME_LENGTH } from '../../core/entries/category';
import { CategoryService } from '../../core/entries/categoryService';
import { entryType } from '../../core/entries/entry';
import { sortBySortOrder } from '../../core/storage/sortOrder';
import { getCategoryIcon } from '../passwords/categoryIcons';
import { useCategoryName } from '../passwords/useCategoryName';
import { useAction } from '../shell/useAction';
import { useService, useSummaries } from '../shell/vaultHooks';
import { chooseCategoryIcon } from './chooseCategoryIcon';
import { countByGroup } from './countByGroup';
import { type Group, OrganizeScreen } from './OrganizeScreen';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const categoryService = useService(CategoryService);
  const getCategoryName = useCategoryName();
  const entryCounts = countByGroup(useSummaries(entryType), (entry) => entry.categoryId);
  const groups = sortBySortOrder(useSummaries(categoryType)).map((category) => ({
    id: category.id,
    name: getCategoryName(category),
    icon: getCategoryIcon(category.icon),
    itemCount: entryCounts.get(category.id) ?? 0,
  }));

  const [changeIcon] = useAction(async ({ id, icon }: Group) => {
    const iconName = await chooseCategoryIcon(icon);
    if (iconName !== undefined) await categoryService.setCategoryIcon(id, iconName);
  });

  return (
    <OrganizeScreen
      kind="categories"
      emptyIcon={Tags}
      groups={groups}
      maxNameLength={MAX_CATEGORY_NAME_LENGTH}
      onCreate={(name) => categoryService.createCategory(name)}
      onRename={(id, name) => categoryService.renameCategory(id, name)}
      onMove={(id, targetIndex) => categoryService.moveCategory(id, targetIndex)}
      onDelete={(id) => categoryService.deleteCategory(id)}
      createExtraAction={(group) => ({
        title: t('settings.categories.changeIcon'),
        icon: Shapes,
        onPress: () => changeIcon(group),
      })}
    />
  );
}
