import type { Units } from '@/types/walker';

import { LIMITS } from './settings';

export interface Unit {
  symbol: string;
  /** Its size in the unit that the quantity is stored in. */
  size: number;
  decimals: number;
  /** How people write it after a number. */
  spelling: RegExp;
}

export interface Quantity {
  /** As it reads in "Enter … from 1 to 2". */
  noun: string;
  min: number;
  max: number;
  storedDecimals: number;
  shownIn: Record<Units, Unit>;
  /** Units that are understood when typed out. */
  typedIn: Unit[];
}

export const CM_PER_INCH = 2.54;
export const CM_PER_KM = 100_000;
export const CM_PER_MILE = 160_934.4;

const STEPS: Unit = { symbol: 'steps', size: 1, decimals: 0, spelling: /^steps?$/ };
const THOUSANDS: Unit = { symbol: 'k', size: 1000, decimals: 1, spelling: /^k( steps)?$/ };
const CM: Unit = { symbol: 'cm', size: 1, decimals: 1, spelling: /^(cms?|centimet(re|er)s?)$/ };
const METRE: Unit = { symbol: 'm', size: 100, decimals: 1, spelling: /^(m|met(re|er)s?)$/ };
const KM: Unit = { symbol: 'km', size: CM_PER_KM, decimals: 1, spelling: /^km$/ };
const INCH: Unit = { symbol: 'in', size: CM_PER_INCH, decimals: 1, spelling: /^(in|inch(es)?|")$/ };
const FOOT: Unit = { symbol: 'ft', size: 30.48, decimals: 1, spelling: /^(ft|feet|foot|')$/ };
const YARD: Unit = { symbol: 'yd', size: 91.44, decimals: 1, spelling: /^(yds?|yards?)$/ };
const MILE: Unit = { symbol: 'mi', size: CM_PER_MILE, decimals: 1, spelling: /^(mi|miles?)$/ };
const KG: Unit = { symbol: 'kg', size: 1, decimals: 2, spelling: /^(kgs?|kilo(gram)?s?)$/ };
const POUND: Unit = { symbol: 'lb', size: 0.45359237, decimals: 1, spelling: /^(lbs?|pounds?)$/ };

const STEP_COUNT = {
  storedDecimals: 0,
  shownIn: { metric: STEPS, imperial: STEPS },
  typedIn: [STEPS, THOUSANDS],
};

const LENGTH = {
  storedDecimals: 0,
  shownIn: { metric: CM, imperial: INCH },
  typedIn: [CM, METRE, KM, INCH, FOOT, YARD, MILE],
};

/** Every number that a walker can type. */
export const QUANTITIES = {
  dailyGoal: { noun: 'a whole number', ...LIMITS.dailyGoal, ...STEP_COUNT },
  strideCm: { noun: 'a stride', ...LIMITS.strideCm, ...LENGTH },
  weightKg: {
    noun: 'a weight',
    ...LIMITS.weightKg,
    storedDecimals: 2,
    shownIn: { metric: KG, imperial: POUND },
    typedIn: [KG, POUND],
  },
  heightCm: { noun: 'a height', min: 80, max: 250, ...LENGTH },
  courseCm: {
    noun: 'a distance',
    min: 500,
    max: 5_000_000,
    ...LENGTH,
    shownIn: { metric: METRE, imperial: FOOT },
  },
  courseSteps: { noun: 'a whole number', min: 5, max: 100_000, ...STEP_COUNT },
} satisfies Record<string, Quantity>;

export type QuantityName = keyof typeof QUANTITIES;
