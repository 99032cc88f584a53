import { Children } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { TYPE, displayFaceFor } from '@/styles/typography';

export type Tone = 'ink' | 'quiet' | 'success' | 'danger' | 'onFill';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function AppText({ variant = 'body', tone = 'ink', centred, style, ...rest }: AppTextProps) {
  const color = useTheme()[tone];
  const face =
    variant === 'display' &&
    displayFaceFor(Children.toArray(rest.children).join(''), StyleSheet.flatten(style));
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[TYPE[variant], { color }, centred && styles.centred, style, face]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
