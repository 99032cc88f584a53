import { plural, t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { Field } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { describeNicknameProblem } from '@/components/duels/duelProblems';
import { LONGEST_NICKNAME } from '@/game/duels/nickname';
import { useNewDuel } from '@/hooks/duels/useNewDuel';
import { DUEL_LENGTHS, type DuelLength } from '@/types/duel';
import { formatDays, formatNumber, isolate } from '@/utils/format';

const lengthOption = (value: DuelLength) => ({
  value,
  label: formatDays(value),
  testID: `duel-days-${value}`,
});

interface NewDuelScreenProps {
  route: { params?: { rematch?: string } };
}

export function NewDuelScreen({ route }: NewDuelScreenProps) {
  const { nickname, type, friend, days, setDays, problem, create } = useNewDuel(
    route.params?.rematch,
  );
  const footer = (
    <>
      {problem === 'unsaved' && <StorageRefusal />}
      <Feedback
        centred
        text={
          problem === 'wrongDate' &&
          t`The phone’s date looks wrong. Put it right, or confirm it on Home.`
        }
      />
      <Button label={t`Create the invite`} onPress={create} testID="duel-create" />
    </>
  );
  const count = formatNumber(LONGEST_NICKNAME);
  const name = friend && isolate(friend);
  const isNameBad = problem === 'noName' || problem === 'longName';
  return (
    <Screen title={t`New duel`} footer={footer}>
      <Field
        label={t`Your nickname`}
        value={nickname}
        error={isNameBad ? describeNicknameProblem(problem) : undefined}
        hint={plural(LONGEST_NICKNAME, {
          one: `Up to ${count} character. Your friend will see it.`,
          other: `Up to ${count} characters. Your friend will see it.`,
        })}
        onChangeText={type}
        testID="nickname-input"
      />
      <Segments
        label={t({ message: 'Length', comment: 'Of a duel, in days.' })}
        options={DUEL_LENGTHS.map(lengthOption)}
        value={days}
        onChange={setDays}
      />
      <AppText tone="quiet">
        {name
          ? t`The rematch against ${name} starts today, and all of today’s steps count. The most steps wins.`
          : t`It starts today, and all of today’s steps count. The most steps wins.`}
      </AppText>
    </Screen>
  );
}
