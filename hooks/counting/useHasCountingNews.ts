import { untoldGaps } from '@/game/counting/gaps';

import { useAppState } from '../common/useEngine';

export const useHasCountingNews = () =>
  useAppState(
    ({ away, walker: { gaps, earlier } }) =>
      away !== null ||
      untoldGaps(gaps).length > 0 ||
      (earlier.answer === null && earlier.days.length > 0),
  );
