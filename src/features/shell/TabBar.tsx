import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const TAB_BAR_HEIGHT = 62;

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.notes', icon: NotebookText },
  { routeName: 'passwords', labelKey: 'common.tabs.passwords', icon: KeyRound },
  { routeName: 'authenticator', labelKey: 'common.tabs.authenticator', icon: ShieldCheck },
  { routeName: 'tasks', labelKey: 'common.tabs.tasks', icon: CircleCheckBig },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.accentMuted : colors.surface },
              ]}
            >
              <Icon icon={icon} color={color} />
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    width: 52,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
});
