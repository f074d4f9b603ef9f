import { createContext, useContext } from 'react';
import { pageThemes } from './themes';

export const ThemeContext = createContext(pageThemes.light);

export function useTheme() {
  return useContext(ThemeContext);
}
