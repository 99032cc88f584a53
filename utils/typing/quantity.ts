import { plural, t } from '@lingui/core/macro';

import {
  CM_PER_INCH,
  QUANTITIES,
  type Quantity,
  type QuantityName,
  type Unit,
} from '@/config/quantities';
import type { Units } from '@/types/walker';

import { formatEditable, formatNumber } from '../format';
import { clamp, roundTo } from '../numbers';
import { fail, succeed, type Result } from '../result';
import { readNumber, tidyTyping } from './typedNumber';

const LONGEST_ENTRY = 40;
const NUMBER_AND_UNIT = /^([\d.,]+(?:[ ']\d[\d.,]*)*) *(.*?)\.?$/;
const FEET_AND_INCHES = /^(\d) *(?:'|ft|feet|foot) *(\d{1,2}(?:\.\d+)?) *(?:"|''|in|inches)?$/;
const METRES_AND_CM = /^(\d) *m *(\d\d) *(?:cm)?$/;

function inShownUnit(name: QuantityName, value: number, units: Units) {
  const { size, parts } = QUANTITIES[name].shownIn[units];
  return Math.round((value / size) * parts) / parts;
}

export const unitSymbol = (name: QuantityName, units: Units) =>
  t(QUANTITIES[name].shownIn[units].symbol);

/** A stored value, as its field shows it. */
export const showQuantity = (name: QuantityName, value: number, units: Units) =>
  formatEditable(inShownUnit(name, value, units));

export function askForSteps(fewest: number, most: number) {
  const [min, max] = [formatNumber(fewest), formatNumber(most)];
  return plural(most, {
    one: `Enter a whole number from ${min} to ${max} step.`,
    other: `Enter a whole number from ${min} to ${max} steps.`,
  });
}

function askFor(name: QuantityName, units: Units) {
  const limits = QUANTITIES[name];
  const shown = (value: number) => formatNumber(inShownUnit(name, value, units));
  const [min, max, unit] = [shown(limits.min), shown(limits.max), unitSymbol(name, units)];
  switch (name) {
    case 'strideCm':
      return t`Enter a stride from ${min} to ${max} ${unit}.`;
    case 'weightKg':
      return t`Enter a weight from ${min} to ${max} ${unit}.`;
    case 'heightCm':
      return t`Enter a height from ${min} to ${max} ${unit}.`;
    case 'courseCm':
      return t`Enter a distance from ${min} to ${max} ${unit}.`;
    case 'dailyGoal':
    case 'courseSteps':
    case 'hourSteps':
      return askForSteps(limits.min, limits.max);
  }
}

const inOneUnit = (text: string) =>
  text
    .replace(METRES_AND_CM, '$1$2cm')
    .replace(
      FEET_AND_INCHES,
      (_, feet, inches) => `${roundTo((Number(feet) * 12 + Number(inches)) * CM_PER_INCH, 1)}cm`,
    );

/** What was typed in a field, as the value to store. */
export function readQuantity(name: QuantityName, typed: string, units: Units): Result<number> {
  const { min, max, storedDecimals, shownIn, typedIn, fractionsIn }: Quantity = QUANTITIES[name];
  const refuse = () => fail(askFor(name, units));
  if (typed.trim().length > LONGEST_ENTRY) return refuse();
  const [, digits = '', suffix] = NUMBER_AND_UNIT.exec(inOneUnit(tidyTyping(typed))) ?? [];

  function readIn(unit: Unit | undefined) {
    if (!unit) return undefined;
    // The limits that the message shows are rounded, and must themselves be accepted.
    const shownLimits =
      unit === shownIn[units] ? [min, max].map((limit) => inShownUnit(name, limit, units)) : [];
    const fits = (value: number) =>
      (shownLimits.includes(value) || (value >= min / unit.size && value <= max / unit.size)) &&
      (unit.parts > 1 || Number.isInteger(value));
    const number = readNumber(digits, fits);
    if (number === undefined) return undefined;
    return clamp(roundTo(number * unit.size, storedDecimals), min, max);
  }

  const value = suffix
    ? readIn(typedIn.find(({ spelling }) => spelling.test(suffix)))
    : (readIn(shownIn[units]) ?? readIn(/[.,]\d/.test(digits) ? fractionsIn?.[units] : undefined));
  return value === undefined ? refuse() : succeed(value);
}
