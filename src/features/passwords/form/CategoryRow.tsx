import CircleOff from 'lucide-react-native/icons/circle-off';
import Tag from 'lucide-react-native/icons/tag';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { categoryType } from '../../../core/entries/category';
import { sortBySortOrder } from '../../../core/storage/sortOrder';
import { chooseOption } from '../../../ui/dialogs';
import { Row } from '../../../ui/Row';
import { useSummaries } from '../../shell/vaultHooks';
import { getCategoryIcon } from '../categoryIcons';
import { useCategoryName } from '../useCategoryName';
import { useEntryForm } from './EntryTextField';

export function CategoryRow() {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const categories = useSummaries(categoryType);
  const { field } = useController({ control: useEntryForm().control, name: 'categoryId' });
  const selectedCategory = categories.find(({ id }) => id === field.value);

  async function chooseCategory() {
    const categoryId = await chooseOption<string | null>({
      title: t('passwords.fields.category'),
      options: [
        ...sortBySortOrder(categories).map((category) => ({
          value: category.id,
          title: getCategoryName(category),
          icon: getCategoryIcon(category.icon),
        })),
        { value: null, title: t('passwords.sections.uncategorized'), icon: CircleOff },
      ],
      selectedValue: selectedCategory?.id ?? null,
    });
    if (categoryId !== undefined) field.onChange(categoryId);
  }

  return (
    <Row
      icon={Tag}
      title={t('passwords.fields.category')}
      value={selectedCategory ? getCategoryName(selectedCategory) : t('common.none')}
      onPress={chooseCategory}
    />
  );
}
