import { CM_PER_INCH, QUANTITIES, type QuantityName } from '@/config/quantities';
import type { Units } from '@/types/walker';

import { formatEditable, formatNumber } from '../format';
import { clamp, roundTo } from '../numbers';
import { fail, succeed, type Result } from '../result';
import { readNumber, tidyTyping } from './typedNumber';

const LONGEST_ENTRY = 40;
const NUMBER_AND_UNIT = /^([\d.,]+(?:[ ']\d[\d.,]*)*) *(.*?)\.?$/;
const FEET_AND_INCHES = /^(\d) *(?:'|ft|feet|foot) *(\d{1,2}(?:\.\d+)?) *(?:"|''|in|inches)?$/;

function inShownUnit(name: QuantityName, value: number, units: Units) {
  const { size, decimals } = QUANTITIES[name].shownIn[units];
  return roundTo(value / size, decimals);
}

export const unitSymbol = (name: QuantityName, units: Units) =>
  QUANTITIES[name].shownIn[units].symbol;

/** A stored value, as its field shows it. */
export const showQuantity = (name: QuantityName, value: number, units: Units) =>
  formatEditable(inShownUnit(name, value, units));

function describeRange(name: QuantityName, units: Units) {
  const limit = (value: number) => formatNumber(inShownUnit(name, value, units));
  const { min, max } = QUANTITIES[name];
  return `from ${limit(min)} to ${limit(max)} ${unitSymbol(name, units)}`;
}

/** What was typed in a field, as the value to store. */
export function readQuantity(name: QuantityName, typed: string, units: Units): Result<number> {
  const { noun, min, max, storedDecimals, shownIn, typedIn } = QUANTITIES[name];
  const refuse = () => fail(`Enter ${noun} ${describeRange(name, units)}.`);
  if (typed.trim().length > LONGEST_ENTRY) return refuse();

  const text = tidyTyping(typed).replace(
    FEET_AND_INCHES,
    (_, feet, inches) => `${roundTo((Number(feet) * 12 + Number(inches)) * CM_PER_INCH, 1)} cm`,
  );
  const [, digits = '', suffix] = NUMBER_AND_UNIT.exec(text) ?? [];
  const unit = suffix ? typedIn.find(({ spelling }) => spelling.test(suffix)) : shownIn[units];
  if (!unit) return refuse();

  // The limits that the message shows are rounded, and must themselves be accepted.
  const limit = (value: number) =>
    unit === shownIn[units] ? inShownUnit(name, value, units) : value / unit.size;
  const fits = (value: number) =>
    value >= limit(min) && value <= limit(max) && (unit.decimals > 0 || Number.isInteger(value));
  const number = readNumber(digits, fits);
  if (number === undefined) return refuse();
  return succeed(clamp(roundTo(number * unit.size, storedDecimals), min, max));
}
