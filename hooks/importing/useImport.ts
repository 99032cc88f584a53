import { useState } from 'react';

import { hasHealthStore } from '@/stores/health';
import type { ImportOffer, ImportQuery, ImportStage } from '@/stores/imports';
import type { Answers } from '@/types/importing';

import { useCelebrationHold } from '../celebration/useCelebrationHold';
import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

export function useImport() {
  const { imports } = useEngine();
  const [stage, setStage] = useState<ImportStage | null>(null);
  const [fractionRead, setFractionRead] = useState<number | null>(null);
  const [isReadingHealth, setIsReadingHealth] = useState(false);
  const hasHealth = useAppState(hasHealthStore);

  const looking = useAction(async (look: () => Promise<void>) => {
    await look();
    setFractionRead(null);
    setIsReadingHealth(false);
  });
  const adding = useAction(async (offer: ImportOffer) => setStage(await imports.add(offer)));
  useCelebrationHold(looking.isBusy);

  async function pickFile() {
    setStage(null);
    setStage(await imports.pickFile(setFractionRead));
  }

  async function readHealth() {
    setStage(null);
    setIsReadingHealth(true);
    setStage(await imports.readHealth());
  }

  async function answer(query: ImportQuery, answers: Answers) {
    const next = await query.answer(answers, setFractionRead);
    // The walker may have closed the sheet meanwhile.
    setStage((shown) => shown && next);
  }

  return {
    stage,
    fractionRead,
    isReadingHealth,
    pickFile: () => looking.run(pickFile),
    readHealth: hasHealth ? () => looking.run(readHealth) : undefined,
    answer: (query: ImportQuery, answers: Answers) => looking.run(() => answer(query, answers)),
    add: adding.run,
    close: () => setStage(null),
  };
}
