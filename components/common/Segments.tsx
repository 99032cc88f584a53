import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS, SHADOW } from '@/styles/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface SegmentsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const theme = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, { backgroundColor: theme.card }]}
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChosen}
              testID={option.testID}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isChosen && { backgroundColor: theme.lemon, boxShadow: SHADOW },
              ]}
            >
              <AppText variant="strong" tone={isChosen ? 'onFill' : 'quiet'} centred>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 4, borderRadius: RADIUS.button },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.button - 4,
  },
});
