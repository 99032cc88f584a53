import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureRow } from '@/components/common/FigureRow';
import type { ImportOffer } from '@/stores/imports';
import { formatCount, formatDate, formatNumber } from '@/utils/format';
import { sum } from '@/utils/numbers';

import { describeLeftOut, describePassedOver } from './importMessages';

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
          <Figure label="Days found" value={formatNumber(days.length)} testID="import-days" />
          <Figure
            label="Steps"
            value={formatNumber(sum(days.map((day) => day.steps)))}
            testID="import-steps"
          />
        </FigureRow>
        <AppText centred testID="import-dates">
          {ends.map(({ date }) => formatDate(date)).join(' – ')}
        </AppText>
      </Card>
      <View testID="import-plan">
        <AppText variant="strong">
          {plan.added > 0
            ? `${formatCount(plan.added, 'day')} will be added.`
            : 'There is nothing new to add.'}
        </AppText>
        {notes.map((note) => (
          <AppText key={note} variant="label" tone="quiet">
            {note}
          </AppText>
        ))}
      </View>
      {plan.added > 0 && (
        <AppText variant="label">
          Imported days show in your calendar. They earn no XP, streak or awards, and you can remove
          them again.
        </AppText>
      )}
    </>
  );
}
