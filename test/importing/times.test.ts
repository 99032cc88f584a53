import { datesFrom, instantOf } from '@/game/time/calendar';
import { indices } from '@/utils/numbers';

import { read, stepsIn } from './readWhole';

const DATE = '2024-03-14';
const sheet = (header, rows) => [header, ...rows].join(' / ').replaceAll('@', DATE);

test.each([
  'minute,steps / @T10:00Z,60 / @T10:01Z,70',
  'Start,Steps / @ 10:00:05,60 / @ 10:00:35,70',
  'date,time,steps / @,10:00,60 / @,10:01,70',
  'Date,Hour,Steps / @,0,60 / @,11,70',
  'Date,Hour,Minute,Steps / @,10,0,60 / @,10,1,70',
  'Year,Month,Day,Hour,Steps / 2024,3,14,1 AM,60 / 2024,3,14,1 PM,70',
  'steps,date,interval / 60,@,0 / 70,@,5',
  'Date,Time of day,Steps / @,Morning,60 / @,Evening,70',
  'Päivä,Kello,Askeleet / @,10:00,60 / @,11:00,70',
  'Date,Timestamp,Steps / @,1710403200,60 / @,1710406800,70',
  'Timestamp,Date,Steps / @ 10:00,@,60 / @ 11:00,@,70',
  'Id,ActivityHour,StepTotal / 1503960366,3/14/2024 1:00 AM,60 / 1503960366,3/14/2024 1:00 PM,70',
  '날짜,걸음 수 / 2024. 3. 14. 오전 1:00,60 / 2024. 3. 14. 오후 1:00,70',
  'Start,Steps / 45365.375,60 / 45365.5,70',
  '1710403200000;60 / 1710450000000;70',
  'Start,Steps / @ 10:00,43.4 / @ 11:00,43.3 / @ 12:00,43.300',
  'Start;Finish;Steps / @ 10:00;@ 11:00;59,6 / @ 11:00;@ 12:00;70,4',
  'Start,Steps / @ 10:00,5.96E+01 / @ 11:00,7.04E+01',
  'Start;End;Steps / <begin>;45365.375;60 / 45365.375;45365.5;70',
  'Start;End;Steps / <begin>;2024-03-15 00:00;130',
  'Start,Steps / @ 13:00,60 / @ 1:00 PM,50 / @ 14:00,70 / @ 14:00:00,70',
  'Date,Time,Steps / @,,130 / @,10:00,60 / @,11:00,70',
  'Date,Steps / @ 00:00:00 +0000,130 / @ 00:00:00 +0100,70',
  'Date,Last sync,Active time,Steps / @,10:00,0:20,60 / @,22:00,0:45,130',
])('%s is one day of 130 steps', (text) => {
  expect(stepsIn(sheet(text, []))).toEqual({ [DATE]: 130 });
});

test('eight hours of 1,000 are 8,000', () => {
  const rows = indices(8).map((hour) => `@,${9 + hour}:00,1000`);
  expect(stepsIn(sheet('Date,Timestamp,Steps', rows))).toEqual({ [DATE]: 8000 });
});

test.each([
  '2024-10-27T02:00+02:00,60 / 2024-10-27T02:00+01:00,70',
  '1729987200,60 / 1729990800,70',
])('the hour that summer time repeats counts both times: %s', (rows) => {
  expect(stepsIn(`Time,Steps / ${rows}`)).toEqual({ '2024-10-27': 130 });
});

describe('several devices', () => {
  const fileOf = (...rows) => sheet('Date,Time,Source,Steps', rows);

  test('fill in for each other where they report at the same times', () => {
    const { days, leftOut } = read(
      fileOf('@,9:00,Phone,500', '@,10:00,Phone,900', '@,10:00,Watch,1000', '@,11:00,Watch,200'),
    );
    expect(days).toEqual([{ date: DATE, steps: 1700 }]);
    expect(leftOut).toMatchObject([{ why: 'repeated', count: 1 }]);
  });

  test('do not count one walk twice where each has times of its own', () => {
    const text = fileOf(
      '@,9:58,Phone,900',
      '@,17:10,Phone,500',
      '@,10:01,Watch,1000',
      '@,17:12,Watch,450',
    );
    expect(stepsIn(text)).toEqual({ [DATE]: 1450 });
  });
});

test('counts that rise through each day are asked about, in whatever order the rows stand', () => {
  const rows = [DATE, '2024-03-15'].flatMap((date) =>
    ['9:00 PM,9000', '8:00 AM,1000', '12:00 PM,4000', '5:00 PM,6000'].map(
      (row) => `${date},${row}`,
    ),
  );
  const text = sheet('Date,Time,Steps', rows);
  expect(read(text).question).toEqual({ about: 'timedCounts' });
  expect(stepsIn(text, { timedCounts: 'running' })).toHaveProperty(DATE, 9000);
  expect(stepsIn(text, { timedCounts: 'parts' })).toHaveProperty(DATE, 20_000);
});

test('rows that add up to an impossible day are left out', () => {
  const { days, leftOut } = read(
    sheet('Start,Steps', ['@ 9:00,200000', '@ 10:00,100001', '2024-03-15 9:00,5']),
  );
  expect(days).toEqual([{ date: '2024-03-15', steps: 5 }]);
  expect(leftOut).toEqual([{ why: 'badCount', count: 2, firstRow: 2 }]);
});

test.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'Unix times under a header are read on the phone’s clock in %s',
  (zone) => {
    const dates = datesFrom('2024-03-28', 12);
    for (const time of ['00:00', '09:30', '21:00', '23:59']) {
      const rows = dates.map((date) => `${instantOf(date, time, zone) / 1000},6543`);
      expect(Object.keys(stepsIn(sheet('Date,Steps', rows), { zone }))).toEqual(dates);
    }
  },
);

test('Unix times that could be the evening here or midnight in UTC are asked about', () => {
  const [text, zone] = ['Date,Steps / 1710460800,6543', 'America/Sao_Paulo'];
  expect(read(text, { zone }).question.dates).toEqual({ phone: DATE, utc: '2024-03-15' });
  expect(stepsIn(text, { zone, unixClock: 'phone' })).toEqual({ [DATE]: 6543 });
  expect(stepsIn(text, { zone, unixClock: 'utc' })).toEqual({ '2024-03-15': 6543 });
  expect(stepsIn(text)).toEqual({ '2024-03-15': 6543 });
});

test('one count that has lost its last zero does not turn the thousands into fractions', () => {
  const { days, leftOut } = read(
    sheet('Start;Steps', ['@ 9:00;1.234', '@ 10:00;2.35', '@ 11:00;1.001']),
  );
  expect(days).toEqual([{ date: DATE, steps: 2235 }]);
  expect(leftOut).toEqual([{ why: 'badCount', count: 1, firstRow: 3 }]);
});
