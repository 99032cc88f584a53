import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Screen } from '@/components/common/Screen';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { useCodeEntry } from '@/hooks/duels/useCodeEntry';
import { TYPE } from '@/styles/typography';

import { describeCodeProblem } from './duelProblems';

interface CodeFormProps {
  linkedCode: string;
}

export function CodeForm({ linkedCode }: CodeFormProps) {
  const { text, problem, submit, paste, type } = useCodeEntry(linkedCode);
  const refusal = problem && problem !== 'unsaved' ? describeCodeProblem(problem) : undefined;
  const footer = (
    <>
      {problem === 'unsaved' && <StorageRefusal />}
      <Button label={t`Use this code`} onPress={submit} testID="code-submit" />
    </>
  );
  return (
    <Screen title={t`Enter code`} footer={footer}>
      <Field
        label={t`Your friend’s invite or result`}
        value={text}
        error={refusal?.error}
        hint={refusal?.reason ?? t`You can paste their whole message.`}
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="none"
        onChangeText={type}
        onSubmitEditing={submit}
        style={styles.input}
        testID="code-input"
      />
      <Button label={t`Paste`} icon="clipboard-outline" kind="second" compact onPress={paste} />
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
