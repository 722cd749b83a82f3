import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedItem } from '../../core/backup/itemNames';
import { isBuiltInCategoryId } from '../../core/entries/category';
import { ItemRow } from '../../ui/ItemRow';
import { Screen } from '../../ui/Screen';
import { SectionedList } from '../../ui/SectionedList';
import { IconTile, type TileColor } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { TYPE_ICONS } from './kindIcons';

function isKnownType(typeName: string): typeName is keyof typeof TYPE_ICONS {
  return Object.hasOwn(TYPE_ICONS, typeName);
}

function NamedItemRow({ item: { type, id, name }, color }: { item: NamedItem; color: TileColor }) {
  const { t } = useTranslation();
  const typeName = isKnownType(type) ? type : 'note';
  const defaultName = isBuiltInCategoryId(id) ? t(`common.categories.${id}`) : t('common.untitled');
  return (
    <ItemRow
      tile={<IconTile icon={TYPE_ICONS[typeName]} color={color} />}
      title={name || defaultName}
      subtitle={t(`backup.types.${typeName}`)}
    />
  );
}

interface ReportScreenProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
  overwrittenItems?: readonly NamedItem[];
  repairedItems?: readonly NamedItem[];
  omittedItems?: readonly NamedItem[];
}

/** Shows `children` above virtualized lists, which can name thousands of items. */
export function ReportScreen(props: ReportScreenProps) {
  const { header, footer, children, overwrittenItems, repairedItems, omittedItems } = props;
  const { t } = useTranslation();
  const sections = useMemo(() => {
    function createSection(title: string, color: TileColor, items: readonly NamedItem[] = []) {
      return {
        key: title,
        title,
        items: items.map((item) => ({ id: `${item.type}/${item.id}`, item, color })),
      };
    }
    return [
      createSection(t('backup.import.overwritten'), 'blue', overwrittenItems),
      createSection(t('backup.import.repaired'), 'orange', repairedItems),
      createSection(t('backup.omitted'), 'orange', omittedItems),
    ];
  }, [t, overwrittenItems, repairedItems, omittedItems]);
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <SectionedList
        sections={sections}
        header={<View style={styles.content}>{children}</View>}
        renderItem={({ item, color }) => <NamedItemRow item={item} color={color} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingBottom: spacing.md } });
