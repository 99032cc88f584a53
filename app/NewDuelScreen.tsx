import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { LONGEST_NICKNAME } from '@/game/duels/nickname';
import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { useOpenDuel } from '@/hooks/duels/useOpenDuel';
import { DUEL_LENGTHS, type DuelLength } from '@/types/duel';
import { formatCount } from '@/utils/format';

const LENGTHS = DUEL_LENGTHS.map((value) => ({
  value,
  label: formatCount(value, 'day'),
  testID: `duel-days-${value}`,
}));

export function NewDuelScreen() {
  const { duels } = useEngine();
  const openDuel = useOpenDuel();
  const lastNickname = useAppState(({ walker }) => walker.profile.nickname ?? '');
  const [entry, setEntry] = useState<{ value: string; error?: string }>({ value: lastNickname });
  const [days, setDays] = useState<DuelLength>(3);
  useCelebrationHold(entry.value !== lastNickname);

  function create() {
    const duel = duels.create(entry.value, days);
    if (duel.ok) openDuel(duel.value);
    else setEntry({ ...entry, error: duel.problem });
  }

  return (
    <Screen
      title="New duel"
      footer={<Button label="Create the invite" onPress={create} testID="duel-create" />}
    >
      <Field
        {...entry}
        label="Your nickname"
        hint={`Up to ${LONGEST_NICKNAME} characters. Your friend will see it.`}
        onChangeText={(value) => setEntry({ value })}
        testID="nickname-input"
      />
      <Segments label="Length" options={LENGTHS} value={days} onChange={setDays} />
      <AppText tone="quiet">
        It starts today, and all of today’s steps count. The most steps wins.
      </AppText>
    </Screen>
  );
}
