import { createContext } from 'react';

import type { Theme } from './theme';

/** Holds what is inside it to one theme, as a night sky needs whatever the system has chosen. */
export const FixedTheme = createContext<Theme | null>(null);
