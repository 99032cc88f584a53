import { countingNewsOf } from '@/stores/countingNews';

import { useAppState } from '../common/useEngine';

export const useHasCountingNews = () => useAppState((state) => countingNewsOf(state) !== null);
