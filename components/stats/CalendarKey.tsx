import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { ShownDay } from '@/game/stats/shownDays';
import { useTheme } from '@/hooks/common/useTheme';

import { OUTCOMES, OUTCOME_NAMES } from './outcomes';

interface CalendarKeyProps {
  days: readonly ShownDay[];
}

export function CalendarKey({ days }: CalendarKeyProps) {
  const theme = useTheme();
  const looks = [...new Set(days.map((day) => day.outcome))].map((outcome) => ({
    ...OUTCOMES[outcome],
    name: OUTCOME_NAMES[outcome],
  }));
  return (
    <View style={[styles.row, styles.key]} aria-hidden>
      {looks.map(
        ({ name, icon, fill, tone }) =>
          icon && (
            <View key={name} style={styles.row}>
              <View style={[styles.swatch, { backgroundColor: theme[fill] }]}>
                <Icon name={icon} size={12} tone={tone} />
              </View>
              <AppText variant="caption" tone="quiet">
                {name}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  key: { flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  swatch: { padding: 3, borderRadius: 6 },
});
