import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { LONGEST_MESSAGE, type CodeProblem } from '@/game/duels/enterCode';
import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useEngine } from '@/hooks/common/useEngine';
import { useOpenDuel } from '@/hooks/duels/useOpenDuel';
import { pastedText } from '@/services/messages';
import { TYPE } from '@/styles/typography';
import { formatNumber } from '@/utils/format';

const describe = (problem: CodeProblem) =>
  ({
    unrecognised: 'Code not recognised',
    ended: 'This duel has ended',
    secondResult: 'This duel already has a different result. The first one stands.',
    twoCodes: 'There are two different codes here. Enter one at a time.',
    tooLong: `That is too long: over ${formatNumber(LONGEST_MESSAGE)} characters. Paste only the message with the code.`,
  })[problem];

export function EnterCodeScreen() {
  const { duels } = useEngine();
  const openDuel = useOpenDuel();
  const [entry, setEntry] = useState<{ value: string; error?: string }>({ value: '' });
  useCelebrationHold(entry.value !== '');

  function submit() {
    const result = duels.enter(entry.value);
    if (result.ok) openDuel(result.value.duelId);
    else setEntry({ ...entry, error: describe(result.problem) });
  }

  async function paste() {
    const value = await pastedText();
    setEntry(
      value ? { value } : { ...entry, error: 'There is nothing to paste. Copy the message first.' },
    );
  }

  return (
    <Screen
      title="Enter code"
      footer={<Button label="Use this code" onPress={submit} testID="code-submit" />}
    >
      <Field
        {...entry}
        label="Your friend’s invite or result"
        hint="You can paste their whole message."
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="none"
        onChangeText={(value) => setEntry({ value })}
        onSubmitEditing={submit}
        style={styles.input}
        testID="code-input"
      />
      <Button label="Paste" icon="clipboard-outline" kind="second" compact onPress={paste} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE.code,
    fontSize: 16,
    fontWeight: '400',
    minHeight: 120,
    maxHeight: 200,
    textAlignVertical: 'top',
  },
});
