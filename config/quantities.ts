import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Units } from '@/types/walker';

import { LIMITS } from './settings';

export interface Unit {
  /** Its size in the unit that the quantity is stored in. */
  size: number;
  /** It is shown to the nearest of this many parts: 2 for halves, 10 for tenths. */
  parts: number;
  /** How people write it after a number, in any of the app's languages. */
  spelling: RegExp;
}

interface ShownUnit extends Unit {
  symbol: MessageDescriptor;
}

export interface Quantity {
  min: number;
  max: number;
  storedDecimals: number;
  shownIn: Record<Units, ShownUnit>;
  /** Units that are understood when typed out. */
  typedIn: Unit[];
  /** The unit of a bare fraction too small for the one shown, as in a height of "1,80". */
  fractionsIn?: Partial<Record<Units, Unit>>;
}

export const CM_PER_INCH = 2.54;
export const CM_PER_KM = 100_000;
export const CM_PER_MILE = 160_934.4;

const STEP_WORDS = /steps?|schritte?|pas|pass?os?|歩|보|걸음/.source;
const stepsBy = (size: number, word: RegExp): Unit => ({
  size,
  parts: 10,
  spelling: new RegExp(`^(${word.source}) ?(${STEP_WORDS})?$`),
});

const STEPS: ShownUnit = {
  symbol: msg({ message: 'steps', comment: 'The unit, in a field or under a figure. Short.' }),
  size: 1,
  parts: 1,
  spelling: new RegExp(`^(${STEP_WORDS})$`),
};
const THOUSANDS = stepsBy(1000, /k|mil|千|천/);
const TEN_THOUSANDS = stepsBy(10_000, /万|만/);
const CM: ShownUnit = {
  symbol: msg`cm`,
  size: 1,
  parts: 10,
  spelling: /^(cms?|[cz]ent[ií]m[eè]t(re|er|ro)s?|センチ(メートル)?|센티(미터)?)$/,
};
const METRE: ShownUnit = {
  symbol: msg({ message: 'm', comment: 'Metres, in a field.' }),
  size: 100,
  parts: 10,
  spelling: /^(m|m[eè]t(re|er|ro)s?|メートル|미터)$/,
};
const KM: Unit = { size: CM_PER_KM, parts: 10, spelling: /^km$/ };
const INCH: ShownUnit = {
  symbol: msg({ message: 'in', comment: 'Inches, in a field.' }),
  size: CM_PER_INCH,
  parts: 2,
  spelling: /^(in|inch(es)?|"|zoll|pulg(adas?)?|po(uces?)?|pol(egadas?)?|インチ|인치)$/,
};
const FOOT: ShownUnit = {
  symbol: msg({ message: 'ft', comment: 'Feet, in a field.' }),
  size: 30.48,
  parts: 10,
  spelling: /^(ft|feet|foot|'|fuß|pi(ed?s?)?|pés?|フィート|피트)$/,
};
const YARD: Unit = { size: 91.44, parts: 10, spelling: /^(yds?|yards?)$/ };
const MILE: Unit = { size: CM_PER_MILE, parts: 10, spelling: /^(mi|miles?)$/ };
const KG: ShownUnit = {
  symbol: msg`kg`,
  size: 1,
  parts: 100,
  spelling: /^(kgs?|(k|qu)ilo(gram(me?|o|a)?)?s?|キロ(グラム)?|킬로(그램)?)$/,
};
const POUND: ShownUnit = {
  symbol: msg({ message: 'lb', comment: 'Pounds, in a field.' }),
  size: 0.45359237,
  parts: 10,
  spelling: /^(lbs?|pounds?|libras?|livres?|ポンド|파운드)$/,
};

const STEP_COUNT = {
  storedDecimals: 0,
  shownIn: { metric: STEPS, imperial: STEPS },
  typedIn: [STEPS, THOUSANDS, TEN_THOUSANDS],
};

const LENGTH = {
  storedDecimals: 0,
  shownIn: { metric: CM, imperial: INCH },
  typedIn: [CM, METRE, KM, INCH, FOOT, YARD, MILE],
};

const BODY_LENGTH = { ...LENGTH, fractionsIn: { metric: METRE } };

/** Every number that a walker can type. */
export const QUANTITIES = {
  dailyGoal: { ...LIMITS.dailyGoal, ...STEP_COUNT },
  strideCm: { ...LIMITS.strideCm, ...BODY_LENGTH },
  weightKg: {
    ...LIMITS.weightKg,
    storedDecimals: 2,
    shownIn: { metric: KG, imperial: POUND },
    typedIn: [KG, POUND],
  },
  heightCm: { min: 80, max: 250, ...BODY_LENGTH },
  courseCm: {
    min: 500,
    max: 5_000_000,
    ...LENGTH,
    shownIn: { metric: METRE, imperial: FOOT },
  },
  courseSteps: { min: 5, max: 100_000, ...STEP_COUNT },
  hourSteps: { min: 0, max: Infinity, ...STEP_COUNT },
} satisfies Record<string, Quantity>;

export type QuantityName = keyof typeof QUANTITIES;
