export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

export const roundTo = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** 0, 1, … count − 1 */
export const indices = (count: number) => Array.from({ length: count }, (_, index) => index);

/** Splits a whole number by weight into whole shares that add up to it exactly. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const whole = sum(weights);
  if (whole === 0) return weights.map((_, index) => (index === weights.length - 1 ? total : 0));
  let weightSoFar = 0;
  let given = 0;
  return weights.map((weight) => {
    weightSoFar += weight;
    const share = Math.round((total * weightSoFar) / whole) - given;
    given += share;
    return share;
  });
}

/** The upper one of two, and 0 of none. */
export const median = (values: readonly number[]) =>
  Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
