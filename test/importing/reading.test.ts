import * as fc from 'fast-check';

import { datesFrom, isRealDate } from '@/game/time/calendar';

import { read, stepsIn } from './readWhole';

test.each([
  '20240314',
  '14-Mar-24',
  '14th March 2024',
  '2024-Mar-14',
  'jueves, 14 de marzo de 2024',
  'quinta-feira, 14 de março de 2024',
  'jeudi 14 mars 2024',
  '2024年3月14日',
  '2024. 3. 14.',
  '١٤‏/٣‏/٢٠٢٤',
  '2024-03-14T23:30:00.000-08:00',
  '3/14/2024 12:00:00 AM',
  'Thu Mar 14 2024 00:00:00 GMT+0100 (CET)',
  '1710370800',
  "'2024-03-14",
])('%s is 14 March 2024', (date) => {
  expect(stepsIn(`Date,Steps / "${date}",6543`)).toEqual({ '2024-03-14': 6543 });
});

test.each([
  ['Date,Steps / 2024-03-14,6543 steps / 2024-03-15,٩٨٠'],
  ["Date;Steps / 2024-03-14;6'543 / 2024-03-15;980.0"],
  ['Date,Steps / 2024-03-14,6,543 / 2024-03-15,980'],
  ['Date,Steps,Note / 2024-03-14,6,543,park / 2024-03-15,980,rain'],
  ['Date,Step Count (count) / 2024-03-14,6542.71 / 2024-03-15,980.125'],
  ['Date,Steps / 2024-03-14,"6,543.21" / 2024-03-15,980.125'],
  ['Date,Steps walked / 2024-03-14,"6.543,21" / 2024-03-15,"979,5"'],
  ['Date;Steps / 2024-03-14;6 543,21 / 2024-03-15;980'],
  ['Steps,Finish,Start / 6543,2024-03-15,2024-03-14 / 980,2024-03-16,2024-03-15'],
  ['Schritte,Ende,Beginn / 6543,2024-03-15,2024-03-14 / 980,2024-03-16,2024-03-15'],
  ['Steps,End date,Start / 6543,2024-03-15,2024-03-14 / 980,2024-03-16,2024-03-15'],
  ['Year,Month,Day,Steps / 2024,3,14,6543 / 2024,3,15,980'],
  ['Tag;Monat;Jahr;Schritte / 14;März;24;6543 / 15;März;24;980'],
  ['Year,Month,Day,Date,Steps / 2024,3,Thu,2024-03-14,6543 / 2024,3,Fri,2024-03-15,980'],
  ['Date,Steps (goal 10000) / 2024-03-14,6543 / 2024-03-15,980'],
  ['Date,Step goal (10000),Steps - 10k target / 2024-03-14,1,6543 / 2024-03-15,0,980'],
  ['Date,Type,Value / 2024-03-14,Steps,6543 / 2024-03-15,Distance,7000 / 2024-03-15,Steps,980'],
  ['My steps, by Ada / 2024-03-14,6543 / 2024-03-15,980'],
  ['Date,Step goal,Steps walked / 2024-03-14,8000,6543 / 2024-03-15,8000,980'],
  ['Date,Running steps,Total steps / 2024-03-14,43,6543 / 2024-03-15,0,980'],
  ['Date,Steps,Note / 2024-03-14,6543,"a ""long"" walk, / in rain" / March / 2024-03-15,980,'],
])('%s', (text) => {
  expect(stepsIn(text)).toEqual({ '2024-03-14': 6543, '2024-03-15': 980 });
});

test.each(['1990-01-02', '2 Jan 90', '19900102', '631238400', '631238400000', '32875'])(
  '%s is 2 January 1990',
  (date) => {
    expect(stepsIn(`Date,Steps / ${date},6543`)).toEqual({ '1990-01-02': 6543 });
  },
);

test('every row that is left out is counted under its cause', () => {
  const { days, leftOut } = read(
    'Date,Steps / 2024-03-14,6543 / 2024-03-14,7000 / 2024-03-15,0 / 2024-03-16, /  / 2024-02-30,5000 / ' +
      'rainy,stayed in / 1989-12-31,20 / 2024-03-17,-5 / 2024-03-18,lots / 2024-03-19,6.5 / ' +
      '2024-03-20,300001 / 2024-03-21,300000 / 1990-01-01,1 / Body / Date,Weight / 2024-03-22,71',
  );
  expect(days).toEqual([
    { date: '1990-01-01', steps: 1 },
    { date: '2024-03-14', steps: 7000 },
    { date: '2024-03-21', steps: 300_000 },
  ]);
  expect(leftOut).toEqual([
    { why: 'repeated', count: 1, firstRow: 3 },
    { why: 'noSteps', count: 2, firstRow: 4 },
    { why: 'badDate', count: 3, firstRow: 7 },
    { why: 'badCount', count: 4, firstRow: 10 },
    { why: 'otherSection', count: 1, firstRow: 18 },
  ]);
});

describe('the order of day and month', () => {
  const UNCLEAR = 'Date,Steps / 03/03/2024,100 / 03/04/2024,200';

  test('is asked where no date tells it', () => {
    expect(read(UNCLEAR).question).toEqual({
      about: 'dateOrder',
      cell: '03/04/2024',
      choices: [
        { order: 'dayFirst', date: '2024-04-03' },
        { order: 'monthFirst', date: '2024-03-04' },
      ],
    });
    expect(stepsIn(UNCLEAR, { dateOrder: 'dayFirst' })).toEqual({
      '2024-03-03': 100,
      '2024-04-03': 200,
    });
    expect(stepsIn(UNCLEAR, { dateOrder: 'monthFirst' })).toEqual({
      '2024-03-03': 100,
      '2024-03-04': 200,
    });
  });

  test('is told by one date anywhere in the file, unless another says the opposite', () => {
    expect(stepsIn(`${UNCLEAR} / 13/04/2024,300 / 31/31/2024,1`)).toHaveProperty('2024-04-03', 200);
    expect(stepsIn(`${UNCLEAR} / 03/13/2024,300`)).toHaveProperty('2024-03-04', 200);
    expect(read(`${UNCLEAR} / 13/04/2024,300 / 03/13/2024,300`).kind).toBe('question');
  });

  test('is not asked where it makes no difference, or of dates with full stops', () => {
    expect(stepsIn('03/03/2024,100')).toEqual({ '2024-03-03': 100 });
    expect(stepsIn('03.04.2024;200')).toEqual({ '2024-04-03': 200 });
  });

  test('is asked where a short year may come first', () => {
    const text = '24/03/14,100 / 24/03/15,200';
    expect(read(text).question.choices.map(({ date }) => date)).toEqual([
      '2014-03-24',
      '2024-03-14',
    ]);
    expect(stepsIn(text, { dateOrder: 'yearFirst' })).toEqual({
      '2024-03-14': 100,
      '2024-03-15': 200,
    });
  });
});

describe('the step column', () => {
  test.each([
    ['Päivä,Määrä,Muu / 2024-03-14,12,6543', ['Määrä', 'Muu']],
    ['Date,Ada’s steps,Bo’s steps / 2024-03-14,12,6543', ['Ada’s steps', 'Bo’s steps']],
    ['Date,Steps (goal),Steps (Mi Band) / 2024-03-14,12,6543', ['Steps (goal)', 'Steps (Mi Band)']],
    ['2024-03-14,12,6543,4.6', ['', '']],
    ['date,calories,value / 2024-03-14,12,6543', ['value']],
  ])('is asked for in %s', (text, labels) => {
    const { choices } = read(text).question;
    expect(choices.map(({ label }) => label)).toEqual(labels);
    expect(choices.at(-1)).toMatchObject({ column: 2, examples: ['6543'] });
    expect(stepsIn(text, { stepColumn: 2 })).toEqual({ '2024-03-14': 6543 });
  });

  test.each([
    '2024-03-14,6543,6543 / 2024-03-15,980,7523',
    '2024-03-15,980,7523 / 2024-03-14,6543,6543',
  ])('is asked for beside a total that runs on: %s', (rows) => {
    const text = `Date,Steps walked,Total steps / ${rows}`;
    expect(read(text).question.choices.map(({ label }) => label)).toEqual([
      'Steps walked',
      'Total steps',
    ]);
    expect(stepsIn(text, { stepColumn: 1 })).toEqual({ '2024-03-14': 6543, '2024-03-15': 980 });
  });

  test('can be named by the file’s name or title alone', () => {
    const text = 'date,value / 2024-03-14,6543';
    expect(stepsIn(text, { name: 'aggregates_steps.csv' })).toEqual({ '2024-03-14': 6543 });
    expect(stepsIn(`Daily steps / ${text}`)).toEqual({ '2024-03-14': 6543 });
    expect(read(text, { name: 'aggregates_distance.csv' }).cause).toBe('notSteps');
    expect(read(',Actual,Goal / 03/14/2024,12,10', { name: 'Floors Climbed.csv' }).cause).toBe(
      'notSteps',
    );
  });

  test('takes its own dates where tables stand side by side', () => {
    const text = 'Date,Steps,Date,Steps / 2024-03-14,100,2024-04-14,200';
    expect(stepsIn(text, { stepColumn: 3 })).toEqual({ '2024-04-14': 200 });
  });
});

test.each([
  ['empty', ' / ,, / '],
  ['notText', 'PK\x03\x04\x14\0\0'],
  ['notCsv', '{"days":[]}'],
  ['notCsv', '<?xml version="1.0"?>'],
  ['noDates', 'Name,Phone / Ada,5550100'],
  ['noDates', 'Date,Steps / Mar 14,6543'],
  ['noDates', 'Date,Steps'],
  ['notSteps', 'Date,Weight (kg) / 2024-03-14,71'],
  ['notSteps', 'Date,Payee,Amount / 2024-03-14,Baker,-3.20'],
  ['notSteps', '2024-03-14,71.4'],
  ['noSteps', 'Date,Steps / 2024-03-14,0 / 2024-03-15,'],
  ['noDates', 'Start time,End time,Step count / 10:00:00.000+01:00,10:15:00.000+01:00,60'],
  ['periods', ',Actual,Goal / 03/14/2024,9000,8000 / 03/21/2024,9100,8000 / 03/28/2024,200,8000'],
  ['periods', 'Date,Steps / 2024-03-14,40001 / 2024-03-21,40001'],
  ['periods', 'Year,Month,Steps / 2024,3,210000'],
  ['noDates', 'Month,Day,Steps / 3,14,6543'],
  ['roundedDates', 'Time,Steps / 1.71040E+12,60 / 1.71040E+12,70 / 1.71041E+12,80'],
  ['periods', 'Date,Steps / 2024-01-01,310000 / 2024-02-01,190000 / 2024-03-01,340000'],
  ['periods', 'Week,Steps / Mar 4 - Mar 10,52000'],
  ['periods', 'Week of,Steps / 2024-03-04,52000'],
])('refuses as %s: %j', (cause, text) => {
  expect(read(text)).toEqual({ kind: 'refused', cause });
});

test.each([
  ['two days a week apart', '2024-03-14,25000 / 2024-03-21,25000', 2],
  ['a few days of several years', '2021-01-01,9000 / 2022-01-01,9000 / 2023-01-01,9000', 3],
  [
    'four Sunday hikes',
    '2024-03-03,18000 / 2024-03-10,24000 / 2024-03-17,21000 / 2024-03-24,27000',
    4,
  ],
  ['a long trail', '2024-03-14,52000 / 2024-03-15,48000 / 2024-03-16,55000', 3],
  [
    'a flight',
    '2024-03-14 00:00,1 / 2024-03-14 23:00,2 / 2024-03-15 23:00,3 / 2024-03-16 23:00,4',
    3,
  ],
])('%s are still days', (_, text, count) => {
  expect(read(text).days).toHaveLength(count);
});

test('dates a week apart are asked about where a count could be a hike’s or a week’s', () => {
  const text = '2024-03-03,31000 / 2024-03-10,28000 / 2024-03-17,33000';
  expect(read(text).question).toEqual({ about: 'span' });
  expect(read(text, { span: 'day' }).days).toHaveLength(3);
  expect(read(text, { span: 'period' }).cause).toBe('periods');
});

test('a total that runs on from day to day is refused', () => {
  const rows = datesFrom('2024-03-01', 20).map((date, day) => `${date},${(day + 1) * 8000}`);
  expect(read(['Date,Total steps', ...rows].join(' / ')).cause).toBe('runningTotal');
});

test('a file whose counts cannot be read names the first of them', () => {
  expect(read('Date,Steps / 2024-03-14,0 / 2024-03-15,6.5')).toMatchObject({
    cause: 'badCounts',
    row: 3,
  });
});

test('quoted rows and their numbers outlast the pieces in which a long file is read', () => {
  const rows = datesFrom('2010-01-01', 4000).map((date) => `"${date}" ,"6,543","a ""wet"" / day"`);
  const text = ['Date,Steps,Note', ...rows].join(' / ');
  expect(read(text).days.filter(({ steps }) => steps === 6543)).toHaveLength(4000);
  expect(read(`${text} / 2024-03-14,1,"park`)).toMatchObject({ cause: 'openQuote', row: 4002 });
});

test('more than 600,000 rows are refused', () => {
  expect(read('1\n'.repeat(600_001)).cause).toBe('tooManyRows');
});

test.each([
  ['years of zeros', 'Date,Steps / ', '2020-01-01,0 / ', 3000, ''],
  ['another section', 'Date,Weight / ', '2020-01-01,71 / ', 3000, 'Date,Steps / '],
])('steps are found below %s', (_, header, row, rows, next) => {
  expect(stepsIn(`${header}${row.repeat(rows)}${next}2024-03-14,6543 / 2024-03-15,980`)).toEqual({
    '2024-03-14': 6543,
    '2024-03-15': 980,
  });
});

test('a quote that is never closed is named, since it hides the rows after it', () => {
  expect(read('Date,Steps,Note / 2024-03-14,6543,"park / 2024-03-15,980,')).toEqual({
    kind: 'refused',
    cause: 'openQuote',
    row: 2,
  });
});

test('any jumble of cells gives real days, a question or a refusal', () => {
  const pieces = fc.constantFrom(
    ...'Date Steps time 2024-03-14 3/4/24 31.02.2024 1710370800000 45365 6543 1e999 0 -1 Mar " é'.split(
      ' ',
    ),
    ...',,,;;\n\n\n ',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 40, size: 'max' }), (text) => {
      const { days = [] } = read(text.join(''));
      return days.every(
        ({ date, steps }) => isRealDate(date) && Number.isInteger(steps) && steps > 0,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
