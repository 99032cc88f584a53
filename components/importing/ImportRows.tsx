import { t } from '@lingui/core/macro';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useHealth } from '@/hooks/counting/useHealth';
import { useImport } from '@/hooks/importing/useImport';

import { ImportOutcome } from './ImportOutcome';
import { ImportPreview } from './ImportPreview';
import { ImportQuestion } from './ImportQuestion';
import { RemoveImported } from './RemoveImported';

export function ImportRows() {
  const { stage, setStage, isLooking, pickFile, readHealth, add } = useImport();
  const health = useHealth().name;
  const close = () => setStage(null);

  return (
    <>
      <ListRow title={t`Import from another app`} icon="download-outline" onPress={pickFile} />
      {readHealth && (
        <ListRow title={t`Import from ${health}`} icon="heart-outline" onPress={readHealth} />
      )}
      {isLooking && <ActivityIndicator accessibilityLabel={t`Reading`} />}
      {stage && <ImportOutcome stage={stage} />}
      <RemoveImported onRemoved={close} />
      {(stage?.kind === 'question' || stage?.kind === 'offer') && (
        <Sheet
          title={stage.kind === 'offer' ? t`Import these days?` : t`About this file`}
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
                label={stage.plan.added > 0 ? t`Import` : t`Done`}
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
