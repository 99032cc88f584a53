import { useContext } from 'react';
import { useColorScheme } from 'react-native';

import { FixedTheme } from '@/styles/fixedTheme';
import { DARK, LIGHT } from '@/styles/theme';

export function useTheme() {
  const system = useColorScheme() === 'dark' ? DARK : LIGHT;
  return useContext(FixedTheme) ?? system;
}
