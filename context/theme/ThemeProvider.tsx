import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS } from '@/constants/colors/darkColors';
import { LIGHT_COLORS } from '@/constants/colors/lightColors';
import type { ColorScheme, ColorTokens } from '@/constants/colors/types';

export interface Theme {
  scheme: ColorScheme;
  colors: ColorTokens;
  /** The `boxShadow` of anything that floats. */
  floatingShadow: string;
}

function createTheme(scheme: ColorScheme, colors: ColorTokens): Theme {
  return { scheme, colors, floatingShadow: `0 2px 10px ${colors.shadow}` };
}

const THEMES = {
  light: createTheme('light', LIGHT_COLORS),
  dark: createTheme('dark', DARK_COLORS),
};

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps extends PropsWithChildren {
  preference: ColorScheme | 'system';
}

/** Nest one with `preference="dark"` around a screen that is dark in both schemes. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
