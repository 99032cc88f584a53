import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { UNNAMED, useDuelSummary, useMyDuelSteps } from '@/hooks/duels/useDuel';
import type { Duel } from '@/types/duel';
import { formatSteps } from '@/utils/format';

interface ScoreboardProps {
  duel: Duel;
}

export function Scoreboard({ duel }: ScoreboardProps) {
  const { friend, dates, outcome } = useDuelSummary(duel);
  const players = [
    { name: duel.myNick ?? UNNAMED.me, steps: useMyDuelSteps(duel) },
    { name: friend, steps: outcome ? duel.opponentSteps : null },
  ];
  return (
    <Card>
      {outcome && (
        <AppText variant="bigFigure" role="heading" aria-level={2} testID="duel-outcome">
          {outcome}
        </AppText>
      )}
      <AppText variant="label" tone="quiet">
        {dates}
      </AppText>
      {players.map(({ name, steps }, index) => (
        <View key={index} accessible style={styles.player}>
          <AppText variant="section" style={styles.text}>
            {name}
          </AppText>
          {steps === null ? (
            <AppText tone="quiet">
              {duel.opponentSteps === null
                ? t`No result yet`
                : t({
                    message: 'Sealed',
                    comment: 'The friend’s result is in, but hidden until the duel ends.',
                  })}
            </AppText>
          ) : (
            <AppText variant="figure" style={styles.text}>
              {formatSteps(steps)}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
