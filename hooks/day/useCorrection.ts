import { useState } from 'react';

import type { DayHour } from '@/types/ledger';
import { askForSteps, readQuantity } from '@/utils/typing/quantity';

import { useAction } from '../common/useAction';
import { useEngine } from '../common/useEngine';

export function useCorrection(hour: DayHour, counted: number, onDone: () => void) {
  const { corrections } = useEngine();
  const [text, setText] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const { run, outcome } = useAction(async (change: () => Promise<boolean>) => {
    const isSaved = await change();
    if (isSaved) onDone();
    return isSaved;
  });

  return {
    text,
    error: isRefused ? askForSteps(0, counted) : undefined,
    isUnsaved: outcome === false,
    type(typed: string) {
      setText(typed);
      setIsRefused(false);
    },
    save() {
      const steps = readQuantity('hourSteps', text, 'metric');
      if (steps.ok && steps.value <= counted) void run(() => corrections.save(hour, steps.value));
      else setIsRefused(true);
    },
    takeAllOff: () => run(() => corrections.save(hour, 0)),
    undo: () => run(() => corrections.undo(hour)),
  };
}
