import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useImport } from '@/hooks/importing/useImport';

import { ImportOutcome } from './ImportOutcome';
import { ImportPreview } from './ImportPreview';
import { ImportQuestion } from './ImportQuestion';
import { RemoveImported } from './RemoveImported';

export function ImportRows() {
  const { stage, setStage, isLooking, pickFile, readHealth, add } = useImport();
  const close = () => setStage(null);

  return (
    <>
      <ListRow title="Import from another app" icon="download-outline" onPress={pickFile} />
      {readHealth && (
        <ListRow title="Import from Apple Health" icon="heart-outline" onPress={readHealth} />
      )}
      {isLooking && <ActivityIndicator accessibilityLabel="Reading" />}
      {stage && <ImportOutcome stage={stage} />}
      <RemoveImported onRemoved={close} />
      {(stage?.kind === 'question' || stage?.kind === 'offer') && (
        <Sheet
          title={stage.kind === 'offer' ? 'Import these days?' : 'About this file'}
          onClose={close}
        >
          {stage.kind === 'question' ? (
            <ImportQuestion
              question={stage.question}
              onAnswer={(answer) => setStage(stage.answer(answer))}
            />
          ) : (
            <>
              <ImportPreview offer={stage} />
              <Button
                label={stage.plan.added > 0 ? 'Import' : 'Done'}
                onPress={stage.plan.added > 0 ? () => add(stage) : close}
                testID="import-confirm"
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
