import { t } from '@lingui/core/macro';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { changesAnything } from '@/game/importing/planImport';
import { useHealth } from '@/hooks/counting/useHealth';
import { useImport } from '@/hooks/importing/useImport';

import { ImportOutcome } from './ImportOutcome';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportQuestion } from './ImportQuestion';
import { RemoveImported } from './RemoveImported';

export function ImportRows() {
  const { stage, fractionRead, isReadingHealth, pickFile, readHealth, answer, add, close } =
    useImport();
  const health = useHealth().name;
  const progress = fractionRead !== null && <ImportProgress fraction={fractionRead} />;
  const hasNews = stage?.kind === 'offer' && changesAnything(stage.plan);

  return (
    <>
      <ListRow title={t`Import from another app`} icon="download-outline" onPress={pickFile}>
        {!stage && progress}
      </ListRow>
      {readHealth && (
        <ListRow
          title={t`Import from ${health}`}
          icon="heart-outline"
          onPress={readHealth}
          trailing={isReadingHealth && <ActivityIndicator accessibilityLabel={t`Reading`} />}
        />
      )}
      {stage && <ImportOutcome stage={stage} />}
      <RemoveImported onRemoved={close} />
      {(stage?.kind === 'question' || stage?.kind === 'offer') && (
        <Sheet
          title={stage.kind === 'offer' ? t`Import these days?` : t`About this file`}
          onClose={close}
        >
          {stage.kind === 'question' ? (
            progress || (
              <ImportQuestion
                question={stage.question}
                onAnswer={(answers) => answer(stage, answers)}
              />
            )
          ) : (
            <>
              <ImportPreview offer={stage} />
              <Button
                label={hasNews ? t`Import` : t`Done`}
                onPress={hasNews ? () => add(stage) : close}
                testID="import-confirm"
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
