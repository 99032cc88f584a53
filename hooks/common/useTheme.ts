import { useContext } from 'react';

import { ThemeContext } from '@/styles/themeContext';

export const useTheme = () => useContext(ThemeContext);
