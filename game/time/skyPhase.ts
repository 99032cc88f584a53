import type { LocalTime, SkyPhase } from '@/types/time';

import { hourAt } from './calendar';

export function skyPhaseAt({ now, zone }: LocalTime): SkyPhase {
  const hour = hourAt(now, zone);
  if (hour < 6 || hour >= 21) return 'night';
  if (hour < 9) return 'dawn';
  return hour < 18 ? 'day' : 'dusk';
}
