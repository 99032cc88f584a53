import { useEffect } from 'react';

import { suggestedGoal } from '@/stores/celebrations';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

export function useGoalSuggestion() {
  const { store, celebrations, saveSettings } = useEngine();
  const suggestion = useAppState(suggestedGoal);
  const current = useAppState(({ walker }) => walker.profile.dailyGoal);
  const isSeen = useAppState((state) => state.inForeground && suggestedGoal(state) !== null);

  useEffect(() => {
    if (isSeen) celebrations.seeGoalSuggestion();
  }, [isSeen, celebrations]);

  const { run: accept } = useAction(async (dailyGoal: number) => {
    const { strideCm, weightKg, units } = store.getState().walker.profile;
    await saveSettings({ dailyGoal, strideCm, weightKg, units });
    celebrations.answerGoalSuggestion();
  });

  return (
    suggestion && { ...suggestion, current, accept, decline: celebrations.answerGoalSuggestion }
  );
}
