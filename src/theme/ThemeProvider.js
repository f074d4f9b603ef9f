import { useColorScheme } from 'react-native';
import { heroThemes, pageThemes } from './themes';
import { ThemeContext } from './useTheme';

function useSchemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Provides the theme that the phone is set to. Inside a HeroScope, it restores that theme. */
export function ThemeProvider({ children }) {
  return <ThemeContext value={pageThemes[useSchemeName()]}>{children}</ThemeContext>;
}

/** Provides the dark colours to content on a hero surface. Draws nothing itself. */
export function HeroScope({ children }) {
  return <ThemeContext value={heroThemes[useSchemeName()]}>{children}</ThemeContext>;
}
