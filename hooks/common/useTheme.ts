import { useColorScheme } from 'react-native';

import { DARK, LIGHT } from '@/styles/theme';

export const useTheme = () => (useColorScheme() === 'dark' ? DARK : LIGHT);
