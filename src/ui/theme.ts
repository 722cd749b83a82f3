import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useResolvedTheme(preference: 'system' | 'light' | 'dark'): Theme {
  const systemScheme = useColorScheme();
  return (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
}

/** `I18nManager.isRTL` is fixed at launch, whereas the language changes at once. */
export const RightToLeftContext = createContext(false);

export function useIsRightToLeft(): boolean {
  return use(RightToLeftContext);
}

/** True for a language whose script Inter does not cover. */
export const SystemFontContext = createContext(false);
