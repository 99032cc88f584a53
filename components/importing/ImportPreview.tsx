import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import { changesAnything } from '@/game/importing/planImport';
import type { ImportOffer } from '@/stores/imports';
import { formatDate, formatNumber, formatSteps } from '@/utils/format';
import { sum } from '@/utils/numbers';

import { describeChanges, describeLeftOut, describePassedOver } from './importMessages';

const FIRST_DAYS = 3;

interface ImportPreviewProps {
  offer: ImportOffer;
}

export function ImportPreview({ offer: { days, leftOut, plan } }: ImportPreviewProps) {
  const ends = days.filter((_, place) => place === 0 || place === days.length - 1);
  const notes = [...describePassedOver(plan), ...leftOut.map(describeLeftOut)];
  return (
    <>
      <Card>
        <FigureRow minWidth="40%">
          <Figure
            label={t({
              message: 'Days found',
              comment: 'Under the number of days in a file. Short.',
            })}
            value={formatNumber(days.length)}
            testID="import-days"
          />
          <Figure
            label={t`Steps`}
            value={formatNumber(sum(days.map((day) => day.steps)))}
            testID="import-steps"
          />
        </FigureRow>
        <AppText centred testID="import-dates">
          {ends.map(({ date }) => formatDate(date)).join(' – ')}
        </AppText>
      </Card>
      <View testID="import-first-days">
        <AppText variant="label" tone="quiet">
          {t({
            message: 'The first days, as read',
            comment: 'Above a few days from the file that is being imported.',
          })}
        </AppText>
        {days.slice(0, FIRST_DAYS).map(({ date, steps }) => (
          <View key={date} accessible style={styles.day}>
            <AppText>{formatDate(date)}</AppText>
            <AppText>{formatSteps(steps)}</AppText>
          </View>
        ))}
      </View>
      <View testID="import-plan">
        <AppText variant="strong">{describeChanges(plan)}</AppText>
        {notes.map((note) => (
          <AppText key={note} variant="label" tone="quiet">
            {note}
          </AppText>
        ))}
      </View>
      {changesAnything(plan) && (
        <AppText variant="label">
          {t`Imported days show in your calendar. They earn no XP, streak or awards, and you can remove them again.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
