import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface FigureProps {
  value: ReactNode;
  label: string;
  /** Font sizes, where the usual ones would not fit. */
  sizes?: { value: number; label: number };
  testID?: string;
}

export function Figure({ value, label, sizes, testID }: FigureProps) {
  return (
    <View accessible>
      <AppText variant="figure" centred style={sizes && { fontSize: sizes.value }} testID={testID}>
        {value}
      </AppText>
      <AppText variant="label" tone="quiet" centred style={sizes && { fontSize: sizes.label }}>
        {label}
      </AppText>
    </View>
  );
}
