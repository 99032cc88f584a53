import { useState } from 'react';

import { hasHealthStore } from '@/stores/health';
import type { ImportOffer, ImportStage } from '@/stores/imports';

import { useCelebrationHold } from '../celebration/useCelebrationHold';
import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

export function useImport() {
  const { imports } = useEngine();
  const [stage, setStage] = useState<ImportStage | null>(null);
  const hasHealth = useAppState(hasHealthStore);

  const looking = useAction(async (look: () => Promise<ImportStage | null>) => {
    setStage(null);
    setStage(await look());
  });
  const adding = useAction(async (offer: ImportOffer) => setStage(await imports.add(offer)));
  useCelebrationHold(looking.isBusy);

  return {
    stage,
    setStage,
    isLooking: looking.isBusy,
    pickFile: () => looking.run(imports.pickFile),
    readHealth: hasHealth ? () => looking.run(imports.readHealth) : undefined,
    add: adding.run,
  };
}
