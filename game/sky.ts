import type { LocalTime } from '@/types/time';

import { hourAt } from './calendar';

export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';

export function skyPhaseAt({ now, zone }: LocalTime): SkyPhase {
  const hour = hourAt(now, zone);
  if (hour < 5 || hour >= 20) return 'night';
  if (hour < 8) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
}
