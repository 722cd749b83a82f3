import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { changeLanguage } from '../../i18n';
import { isRightToLeftLanguage, needsSystemFont, resolveLanguage } from '../../i18n/languages';
import { RightToLeftContext, SystemFontContext, ThemeContext, useResolvedTheme } from '../../ui/theme';
import { useMetaValue, usePorts } from './appContext';

/** Applies the stored theme and language, which are readable while the vault is locked. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { system } = usePorts();
  const { i18n } = useTranslation();
  const themePreference = useMetaValue('theme');
  const languagePreference = useMetaValue('language');

  const theme = useResolvedTheme(themePreference);
  const direction = isRightToLeftLanguage(i18n.language) ? 'rtl' : 'ltr';
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [theme]);

  useEffect(() => {
    void changeLanguage(
      resolveLanguage(languagePreference ? [languagePreference] : system.getPreferredLocales()),
    );
  }, [languagePreference, system]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <RightToLeftContext value={direction === 'rtl'}>
        <ThemeProvider value={navigationTheme}>
          <LocaleProvider direction={direction}>
            <GestureHandlerRootView
              style={[styles.root, { direction, backgroundColor: theme.colors.background }]}
            >
              <StatusBar style={theme.isDark ? 'light' : 'dark'} />
              <SystemFontContext value={needsSystemFont(i18n.language)}>{children}</SystemFontContext>
            </GestureHandlerRootView>
          </LocaleProvider>
        </ThemeProvider>
      </RightToLeftContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
