import { createContext } from 'react';

import { LIGHT, type Theme } from './theme';

/** The app's shell gives the system's theme, and a night sky holds what is inside it to the dark. */
export const ThemeContext = createContext<Theme>(LIGHT);
