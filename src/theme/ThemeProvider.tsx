import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const THEMES_BY_SCHEME: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: LIGHT_PALETTE,
    shadows: { card: '0 4px 14px rgba(74, 48, 16, 0.07)', floating: '0 6px 20px rgba(40, 24, 8, 0.24)' },
  },
  dark: {
    colorScheme: 'dark',
    colors: DARK_PALETTE,
    shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.12)', floating: '0 6px 20px rgba(0, 0, 0, 0.45)' },
  },
};

const ThemeContext = createContext<Theme>(THEMES_BY_SCHEME.light);

export function ThemeProvider({
  colorScheme,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme }>): ReactElement {
  return <ThemeContext value={THEMES_BY_SCHEME[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
