import { parse, unparse } from 'papaparse';

import { readWhole } from './readWhole';
import { APP_EXPORTS, sampleDays } from '../fixtures/appExports';

const now = Date.parse('2027-01-07T12:00Z');

/** Across a leap day, and the changes of clock in both hemispheres. */
const DAYS = sampleDays(50, '2024-04-10');

const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const eachCell =
  (change, options = {}) =>
  (rows) =>
    unparse(
      rows.map((row) => row.map(change)),
      options,
    );
const spelt = (spell) =>
  eachCell((cell) =>
    cell.replace(/^(\d{4})-(\d\d)-(\d\d)/, (date, ...parts) => spell(...parts.slice(0, 3), date)),
  );
const inWords = (locale, options) =>
  spelt((y, m, d, date) =>
    new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' }),
  );
const numbers = (spell, options = {}) =>
  eachCell((cell) => (/^\d+$/.test(cell) ? spell(Number(cell)) : cell), options);

function padded(rows) {
  const width = Math.max(...rows.map((row) => row.length)) + 2;
  return rows.map((row) => [...row, ...Array(width - row.length).fill('')]);
}

const RESAVES = {
  semicolons: (rows) => unparse(rows, { delimiter: ';' }),
  tabs: (rows) => unparse(rows, { delimiter: '\t' }),
  'a separator line': (rows) => `sep=;\r\n${unparse(rows, { delimiter: ';' })}`,
  'old Mac line ends': (rows) => unparse(rows, { newline: '\r' }),
  'quotes and spaces': (rows) => unparse(rows, { quotes: true, delimiter: ', ' }),
  'empty rows': (rows) => unparse(padded(rows.flatMap((row) => [[], row]))),
  'an empty first column': (rows) => unparse(rows.map((row) => ['', ...row])),
  'a title': (rows) =>
    unparse(padded([['My walks, 2024'], ['Exported', '2024-05-01'], [], ...rows])),
  'a total below': (rows) => unparse([...rows, ['Total', '123456']]),
  'pasted twice': (rows) => unparse([...rows, ...rows]),
  '6,543': numbers((number) => number.toLocaleString('en-US')),
  '6,543 between semicolons': numbers((number) => number.toLocaleString('en-US'), {
    delimiter: ';',
  }),
  '6.543': numbers((number) => number.toLocaleString('de-DE'), { delimiter: ';' }),
  '6 543': numbers((number) => number.toLocaleString('fr-FR')),
  '6543,00': numbers((number) => `${number},00`, { delimiter: ';' }),
  '14.03.2024': spelt((y, m, d) => `${d}.${m}.${y}`),
  '14/03/24': spelt((y, m, d) => `${d}/${m}/${y.slice(2)}`),
  '3/14/2024': spelt((y, m, d) => `${+m}/${+d}/${y}`),
  '2024/3/14': spelt((y, m, d) => `${y}/${+m}/${+d}`),
  'Mar 14, 2024': inWords('en-US', { dateStyle: 'medium' }),
  'Donnerstag, 14. März 2024': inWords('de-DE', { dateStyle: 'full' }),
  'dates as day numbers': eachCell((cell) =>
    /^\d{4}-\d\d-\d\d$/.test(cell) ? Date.parse(cell) / 86_400_000 + 25_569 : cell,
  ),
};

describe.each(Object.entries(APP_EXPORTS))('%s', (_, { name, write }) => {
  test('gives every day, wherever it was walked and wherever it is read', () => {
    for (const walkedIn of ZONES) {
      const text = write(DAYS, walkedIn);
      for (const zone of ZONES) expect(readWhole({ name, text }, { now, zone }).days).toEqual(DAYS);
    }
  });

  test('gives a single day', () => {
    const days = [{ date: '2024-03-14', steps: 6543 }];
    const text = write(days, 'Europe/Berlin');
    expect(readWhole({ name, text }, { now, zone: 'America/New_York' }).days).toEqual(days);
  });

  test.each(Object.entries(RESAVES))('saved again with %s', (_, resave) => {
    const original = write(DAYS, 'Europe/Berlin');
    const text = resave(parse(original, { delimiter: original.includes(';') ? ';' : ',' }).data);
    expect(readWhole({ name, text }, { now, zone: 'America/Los_Angeles' })).toMatchObject({
      days: DAYS,
    });
  });
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Pacific/Chatham', ...ZONES])(
  'midnights in %s keep their dates there, also once a spreadsheet has cut them to six digits',
  (zone) => {
    const { name, write } = APP_EXPORTS['Pedometer by j4velin'];
    const exact = write(DAYS, zone);
    const rounded = (digits) =>
      exact.replace(/\d{13}/g, (ms) =>
        Number(ms)
          .toExponential(digits - 1)
          .toUpperCase(),
      );
    const read = (text) => readWhole({ name, text }, { now, zone });
    expect(read(exact).days).toEqual(DAYS);
    expect(read(rounded(6)).days).toEqual(DAYS);
    expect(read(rounded(5)).cause).toBe('roundedDates');
  },
);
