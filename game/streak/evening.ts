import type { LocalTime } from '@/types/time';

import { hourAt } from '../time/calendar';

const EVENING_HOUR = 18;
const EASY_STEPS_PER_MINUTE = 100;

/** From now until midnight, an unmet goal says what keeps the streak. */
export const isEveningAt = ({ now, zone }: LocalTime) => hourAt(now, zone) >= EVENING_HOUR;

export const minutesToWalk = (steps: number) => Math.ceil(steps / EASY_STEPS_PER_MINUTE);
