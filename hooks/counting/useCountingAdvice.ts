import { countingProblemOf, type CountingProblem } from '@/stores/motion';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

const ADVICE: Record<CountingProblem, { title: string; text: string; action?: string }> = {
  askable: {
    title: 'Steps aren’t being counted',
    text: 'Cairnstep needs motion access to count them.',
    action: 'Allow motion access',
  },
  denied: {
    title: 'Steps aren’t being counted',
    text: 'Switch on motion access for Cairnstep.',
    action: 'Open settings',
  },
  unavailable: {
    title: 'No step sensor found',
    text: 'If this phone has one, switch on fitness tracking.',
    action: 'Open settings',
  },
  failed: {
    title: 'Your latest steps are late',
    text: 'The phone didn’t answer. It keeps them meanwhile.',
    action: 'Read again',
  },
  openOnly: {
    title: 'Counting only while open',
    text: 'This phone keeps no step history, so leave Cairnstep running as you walk.',
  },
};

/** What is wrong with counting, if anything, and the one thing to do about it. */
export function useCountingAdvice() {
  const { motion, openSettings } = useEngine();
  const problem = useAppState(countingProblemOf);
  const fix = useAction(async () => {
    if (problem === 'askable') return motion.allow();
    return problem === 'failed' ? motion.readAgain() : openSettings();
  });
  return problem && { ...ADVICE[problem], fix: fix.run, settingsFailed: fix.outcome === false };
}
