import { createContext, use } from 'react';

import { lightTheme, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** `I18nManager.isRTL` is fixed at launch, whereas the language changes at once. */
export const RightToLeftContext = createContext(false);

export function useIsRightToLeft(): boolean {
  return use(RightToLeftContext);
}

/** True for a language whose script Inter does not cover. */
export const SystemFontContext = createContext(false);
