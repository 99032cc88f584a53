import { useEffect } from 'react';

import { suggestedGoal } from '@/stores/celebrations';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

export const useHasGoalSuggestion = () => useAppState((state) => suggestedGoal(state) !== null);

export function useGoalSuggestion() {
  const { store, celebrations, saveSettings } = useEngine();
  const suggestion = useAppState(suggestedGoal);
  const current = useAppState(({ walker }) => walker.profile.dailyGoal);
  const isSeen = useAppState((state) => state.inForeground && suggestedGoal(state) !== null);

  useEffect(() => {
    if (isSeen) celebrations.seeGoalSuggestion();
  }, [isSeen, celebrations]);

  const { run: accept, outcome } = useAction(async (dailyGoal: number) => {
    const { strideCm, weightKg, units } = store.getState().walker.profile;
    const isSaved = await saveSettings({ dailyGoal, strideCm, weightKg, units });
    if (isSaved) celebrations.answerGoalSuggestion();
    return isSaved;
  });

  return (
    suggestion && {
      ...suggestion,
      current,
      accept,
      isRefused: outcome === false,
      decline: celebrations.answerGoalSuggestion,
    }
  );
}
