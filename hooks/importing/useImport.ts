import { useEffect, useState } from 'react';

import type { ImportOffer, ImportStage } from '@/stores/imports';

import { useCelebrationHold } from '../celebration/useCelebrationHold';
import { useAction } from '../common/useAction';
import { useEngine } from '../common/useEngine';

export function useImport() {
  const { imports } = useEngine();
  const [stage, setStage] = useState<ImportStage | null>(null);
  const [hasHealth, setHasHealth] = useState(false);
  useEffect(() => void imports.hasHealth().then(setHasHealth), [imports]);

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
