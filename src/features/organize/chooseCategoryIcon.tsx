import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { useTheme } from '../../ui/theme';
import { getTileStyle } from '../../ui/Tile';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CATEGORY_ICONS } from '../passwords/categoryIcons';

const ICON_TILE_SIZE = 52;

function IconSheet({
  selectedIcon,
  onChoose,
}: {
  selectedIcon: LucideIcon;
  onChoose: (iconName: string) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const iconLabels: Record<string, string> = t('settings.categories.icons', { returnObjects: true });
  return (
    <SheetContent title={t('settings.categories.changeIcon')}>
      <Card>
        <View role="radiogroup" style={styles.grid}>
          {Object.entries(CATEGORY_ICONS).map(([iconName, icon]) => {
            const isSelected = icon === selectedIcon;
            return (
              <Touchable
                key={iconName}
                role="radio"
                label={iconLabels[iconName] ?? iconName}
                aria-checked={isSelected}
                onPress={() => onChoose(iconName)}
                style={styles.cell}
              >
                <View style={getTileStyle(ICON_TILE_SIZE, isSelected ? colors.accent : colors.accentMuted)}>
                  <Icon icon={icon} size={24} color={isSelected ? 'onAccent' : 'accent'} />
                </View>
              </Touchable>
            );
          })}
        </View>
      </Card>
    </SheetContent>
  );
}

/** Resolves to a key of `CATEGORY_ICONS`, or to undefined when the sheet is dismissed. */
export function chooseCategoryIcon(selectedIcon: LucideIcon): Promise<string | undefined> {
  return presentSheet<string>((close) => <IconSheet selectedIcon={selectedIcon} onChoose={close} />);
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm },
  cell: { width: '25%', alignItems: 'center', paddingVertical: spacing.sm },
});
