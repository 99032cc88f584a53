import { t } from '@lingui/core/macro';

import { countingProblemOf, type CountingProblem } from '@/stores/motion';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

const ADVICE: Record<CountingProblem, () => { title: string; text: string; action?: string }> = {
  askable: () => ({
    title: t`Steps aren’t being counted`,
    text: t`Cairnstep needs motion access to count them.`,
    action: t`Allow motion access`,
  }),
  denied: () => ({
    title: t`Steps aren’t being counted`,
    text: t`Switch on motion access for Cairnstep.`,
    action: t`Open settings`,
  }),
  unavailable: () => ({
    title: t`No step sensor found`,
    text: t`If this phone has one, switch on fitness tracking.`,
    action: t`Open settings`,
  }),
  failed: () => ({
    title: t`Your latest steps are late`,
    text: t`The phone didn’t answer. It keeps them meanwhile.`,
    action: t`Read again`,
  }),
  openOnly: () => ({
    title: t`Counting only while open`,
    text: t`This phone keeps no step history, so leave Cairnstep running as you walk.`,
  }),
};

/** What is wrong with counting, if anything, and the one thing to do about it. */
export function useCountingAdvice() {
  const { motion, openSettings } = useEngine();
  const problem = useAppState(countingProblemOf);
  const fix = useAction(async () => {
    if (problem === 'askable') return motion.allow();
    return problem === 'failed' ? motion.readAgain() : openSettings();
  });
  return problem && { ...ADVICE[problem](), fix: fix.run, settingsFailed: fix.outcome === false };
}
