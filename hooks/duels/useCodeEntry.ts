import { useState } from 'react';

import { pastedText } from '@/services/messages';

import { useOpenDuel } from './useOpenDuel';
import { useCelebrationHold } from '../celebration/useCelebrationHold';
import { useAction } from '../common/useAction';
import { useEngine } from '../common/useEngine';

/** A link only fills the field in. Nothing is accepted before `submit`. */
export function useCodeEntry(linkedCode: string) {
  const { duels } = useEngine();
  const openDuel = useOpenDuel();
  const [text, setText] = useState(linkedCode);
  useCelebrationHold(text !== '');

  async function enter() {
    const entry = await duels.enter(text);
    if (!entry.ok) return entry.problem;
    openDuel(entry.value.duelId, entry.value.isRepeat);
  }

  async function paste() {
    const pasted = await pastedText();
    if (!pasted) return 'nothingToPaste' as const;
    setText(pasted);
  }

  const { run, reset, outcome } = useAction(async (step: typeof enter | typeof paste) => step());
  return {
    text,
    problem: outcome,
    submit: () => run(enter),
    paste: () => run(paste),
    type(typed: string) {
      setText(typed);
      reset();
    },
  };
}
