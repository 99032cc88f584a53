import { strideFromCourse, strideFromHeight } from '@/game/walker/stride';
import { draftOf, switchUnits, typeInto } from '@/hooks/settings/settingsDraft';
import { readQuantity, showQuantity } from '@/utils/typing/quantity';

const GOALS = [
  '8000',
  '8,000',
  '8.000',
  '8 000',
  '8\u202f000',
  '8’000',
  ' 8000\n',
  '\u200e8000',
  '８０００',
  '٨٬٠٠٠',
  '8k',
  '8,000 steps',
  '8000.0',
  '8,000.00',
  '08000',
];

test.each(GOALS)('Typing: the goal %j is 8000', (typed) => {
  expect(readQuantity('dailyGoal', typed, 'metric')).toEqual({ ok: true, value: 8000 });
});

test.each([
  ['dailyGoal', '1,00,000', 'metric', 100_000],
  ['dailyGoal', '100.000', 'metric', 100_000],
  ['dailyGoal', '7.5k', 'metric', 7500],
  ['weightKg', '93,5', 'metric', 93.5],
  ['weightKg', '93.500', 'metric', 93.5],
  ['weightKg', '93,5 KG', 'imperial', 93.5],
  ['weightKg', '70.', 'metric', 70],
  ['weightKg', '200 lbs.', 'metric', 90.72],
  ['weightKg', '44.1', 'imperial', 20],
  ['weightKg', '881.8', 'imperial', 399.98],
  ['strideCm', '0,75 m', 'metric', 75],
  ['strideCm', '27.6', 'imperial', 70],
  ['strideCm', '7.9', 'imperial', 20],
  ['strideCm', '78.7', 'imperial', 200],
  ['strideCm', '8', 'imperial', 20],
  ['strideCm', '0.75', 'metric', 75],
  ['courseCm', '1.000', 'metric', 100_000],
  ['courseCm', '42.195 km', 'metric', 4_219_500],
  ['heightCm', '1,80', 'metric', 180],
  ['heightCm', '1.8', 'metric', 180],
  ['heightCm', '1m80', 'metric', 180],
  ['heightCm', '5’9”', 'imperial', 175],
  ['heightCm', '5 ft 9', 'imperial', 175],
  ['heightCm', "6'", 'imperial', 183],
])('%s typed as %j in %s is %d', (name, typed, units, value) => {
  expect(readQuantity(name, typed, units)).toEqual({ ok: true, value });
});

test.each([
  '',
  '0',
  '-5',
  '−500',
  'abc',
  '99',
  '100001',
  '150,000',
  '150.000',
  '1500,000',
  '100,0000',
  '8000.5',
  '80,00',
  '8 00',
  '1e3',
  '0x100',
  '.',
  '8000 kg',
  '9'.repeat(5000),
])('Bad field: %#', (typed) => {
  expect(readQuantity('dailyGoal', typed, 'metric').problem).toBe(
    'Enter a whole number from 100 to 100,000 steps.',
  );
});

test.each([
  ['courseCm', '60,000', 'metric'],
  ['strideCm', '2', 'metric'],
  ['heightCm', '2,51', 'metric'],
  ['heightCm', '5.9', 'imperial'],
])('%s typed as %j in %s is not bent into its range', (name, typed, units) => {
  expect(readQuantity(name, typed, units).ok).toBe(false);
});

test('a stride typed in whole or half inches is shown as it was typed', () => {
  for (let inches = 8; inches <= 78.5; inches += 0.5) {
    const stored = readQuantity('strideCm', `${inches}`, 'imperial').value;
    expect(showQuantity('strideCm', stored, 'imperial')).toBe(`${inches}`);
  }
  expect(showQuantity('strideCm', 70, 'imperial')).toBe('27.5');
});

test('an error names the range in the units on screen', () => {
  expect(readQuantity('weightKg', '44', 'imperial').problem).toBe(
    'Enter a weight from 44.1 to 881.8 lb.',
  );
  expect(readQuantity('strideCm', '201', 'metric').problem).toBe(
    'Enter a stride from 20 to 200 cm.',
  );
});

test('switching units converts what was typed, and keeps what could not be read', () => {
  const saved = draftOf({ dailyGoal: 8000, strideCm: 70, weightKg: 70, units: 'metric' });
  const imperial = switchUnits(
    typeInto(typeInto(saved, 'weightKg', '93,5'), 'strideCm', 'long'),
    'imperial',
  );
  expect(imperial.texts).toEqual({ dailyGoal: '8000', strideCm: 'long', weightKg: '206.1' });
  expect(imperial.problems.strideCm).toBe('Enter a stride from 8 to 78.5 in.');
  expect(switchUnits(imperial, 'metric').values).toMatchObject({ strideCm: 70, weightKg: 93.5 });
});

test('a stride is estimated from height, or from a known distance', () => {
  expect([
    strideFromHeight(180),
    strideFromCourse(10_000, 130),
    strideFromCourse(10_000, 13),
  ]).toEqual([75, 77, null]);
});
