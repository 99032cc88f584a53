import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { GOAL_PRESETS } from '@/config/goals';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS, SHADOW } from '@/styles/theme';
import { formatEditable, formatList, formatNumber, formatSteps } from '@/utils/format';

interface GoalPresetsProps {
  /** The goal field's text. */
  value: string;
  onChangeText: (text: string) => void;
}

export function GoalPresets({ value, onChangeText }: GoalPresetsProps) {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={t`Presets`} style={styles.presets}>
      {GOAL_PRESETS.map(({ name, steps }) => {
        const isChosen = value.replace(/\D/g, '') === String(steps);
        return (
          <Touchable
            key={steps}
            role="radio"
            aria-checked={isChosen}
            aria-label={formatList([name, formatSteps(steps)])}
            onPress={() => onChangeText(formatEditable(steps))}
            style={[
              styles.preset,
              isChosen
                ? { backgroundColor: theme.lemon, boxShadow: SHADOW }
                : { backgroundColor: theme.card },
            ]}
          >
            <AppText variant="strong" tone={isChosen ? 'onFill' : 'ink'}>
              {formatNumber(steps)}
            </AppText>
            <AppText variant="caption" tone={isChosen ? 'onFill' : 'quiet'}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: -8 },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 7,
    borderRadius: RADIUS.button - 4,
  },
});
