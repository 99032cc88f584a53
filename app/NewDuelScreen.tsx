import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { Field } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { NICKNAME_PROBLEMS } from '@/components/duels/duelProblems';
import { LONGEST_NICKNAME } from '@/game/duels/nickname';
import { useNewDuel } from '@/hooks/duels/useNewDuel';
import { DUEL_LENGTHS } from '@/types/duel';
import { formatCount, isolate } from '@/utils/format';

const LENGTHS = DUEL_LENGTHS.map((value) => ({
  value,
  label: formatCount(value, 'day'),
  testID: `duel-days-${value}`,
}));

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
          'The phone’s date looks wrong. Put it right, or confirm it on Home.'
        }
      />
      <Button label="Create the invite" onPress={create} testID="duel-create" />
    </>
  );
  const isNameBad = problem === 'noName' || problem === 'longName';
  return (
    <Screen title="New duel" footer={footer}>
      <Field
        label="Your nickname"
        value={nickname}
        error={isNameBad ? NICKNAME_PROBLEMS[problem] : undefined}
        hint={`Up to ${LONGEST_NICKNAME} characters. Your friend will see it.`}
        onChangeText={type}
        testID="nickname-input"
      />
      <Segments label="Length" options={LENGTHS} value={days} onChange={setDays} />
      <AppText tone="quiet">
        {friend ? `The rematch against ${isolate(friend)}` : 'It'} starts today, and all of today’s
        steps count. The most steps wins.
      </AppText>
    </Screen>
  );
}
