import type { Units } from '@/types/walker';

import { LIMITS } from './settings';

export interface Unit {
  symbol: string;
  /** Its size in the unit that the quantity is stored in. */
  size: number;
  /** It is shown to the nearest of this many parts: 2 for halves, 10 for tenths. */
  parts: number;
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
  /** The unit of a bare fraction too small for the one shown, as in a height of "1,80". */
  fractionsIn?: Partial<Record<Units, Unit>>;
}

export const CM_PER_INCH = 2.54;
export const CM_PER_KM = 100_000;
export const CM_PER_MILE = 160_934.4;

const STEPS: Unit = { symbol: 'steps', size: 1, parts: 1, spelling: /^steps?$/ };
const THOUSANDS: Unit = { symbol: 'k', size: 1000, parts: 10, spelling: /^k( steps)?$/ };
const CM: Unit = { symbol: 'cm', size: 1, parts: 10, spelling: /^(cms?|centimet(re|er)s?)$/ };
const METRE: Unit = { symbol: 'm', size: 100, parts: 10, spelling: /^(m|met(re|er)s?)$/ };
const KM: Unit = { symbol: 'km', size: CM_PER_KM, parts: 10, spelling: /^km$/ };
const INCH: Unit = { symbol: 'in', size: CM_PER_INCH, parts: 2, spelling: /^(in|inch(es)?|")$/ };
const FOOT: Unit = { symbol: 'ft', size: 30.48, parts: 10, spelling: /^(ft|feet|foot|')$/ };
const YARD: Unit = { symbol: 'yd', size: 91.44, parts: 10, spelling: /^(yds?|yards?)$/ };
const MILE: Unit = { symbol: 'mi', size: CM_PER_MILE, parts: 10, spelling: /^(mi|miles?)$/ };
const KG: Unit = { symbol: 'kg', size: 1, parts: 100, spelling: /^(kgs?|kilo(gram)?s?)$/ };
const POUND: Unit = { symbol: 'lb', size: 0.45359237, parts: 10, spelling: /^(lbs?|pounds?)$/ };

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

const BODY_LENGTH = { ...LENGTH, fractionsIn: { metric: METRE } };

/** Every number that a walker can type. */
export const QUANTITIES = {
  dailyGoal: { noun: 'a whole number', ...LIMITS.dailyGoal, ...STEP_COUNT },
  strideCm: { noun: 'a stride', ...LIMITS.strideCm, ...BODY_LENGTH },
  weightKg: {
    noun: 'a weight',
    ...LIMITS.weightKg,
    storedDecimals: 2,
    shownIn: { metric: KG, imperial: POUND },
    typedIn: [KG, POUND],
  },
  heightCm: { noun: 'a height', min: 80, max: 250, ...BODY_LENGTH },
  courseCm: {
    noun: 'a distance',
    min: 500,
    max: 5_000_000,
    ...LENGTH,
    shownIn: { metric: METRE, imperial: FOOT },
  },
  courseSteps: { noun: 'a whole number', min: 5, max: 100_000, ...STEP_COUNT },
  hourSteps: { noun: 'a whole number', min: 0, max: Infinity, ...STEP_COUNT },
} satisfies Record<string, Quantity>;

export type QuantityName = keyof typeof QUANTITIES;
