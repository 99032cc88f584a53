import { View } from 'react-native';

import { AppText } from './AppText';

interface FigureProps {
  value: string;
  label: string;
  testID?: string;
}

export function Figure({ value, label, testID }: FigureProps) {
  return (
    <View accessible>
      <AppText variant="figure" centred testID={testID}>
        {value}
      </AppText>
      <AppText variant="label" tone="quiet" centred>
        {label}
      </AppText>
    </View>
  );
}
