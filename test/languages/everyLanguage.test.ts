import { runInNewContext } from 'node:vm';

import { i18n } from '@lingui/core';
import { selectOrdinal, t } from '@lingui/core/macro';

import { inviteMessage, resultMessage } from '@/components/duels/duelMessages';
import { QUANTITIES } from '@/config/quantities';
import { newDuel } from '@/game/duels/duel';
import { findCodes } from '@/game/duels/findCodes';
import { shiftDate } from '@/game/time/calendar';
import { readCatalog } from '@/locales/build/catalogs';
import { chooseLanguage, languageChoice } from '@/locales/language';
import LANGUAGES from '@/locales/languages.json';
import { displayFaceFor } from '@/styles/typography';
import { DUEL_LENGTHS } from '@/types/duel';
import { formatDate, formatDateRange, formatNumber, isolate } from '@/utils/format';
import { indices } from '@/utils/numbers';
import { readQuantity, showQuantity, unitSymbol } from '@/utils/typing/quantity';

import { TestPhone } from '../support/TestPhone';

afterEach(() => chooseLanguage(['en-US']));

test.each([
  [['de-AT'], 'de'],
  [['pt-PT', 'en-GB'], 'pt'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['en-GB', 'ja-JP'], 'en'],
  [['it-IT', 'zh-CN'], 'en'],
])('a phone that lists %j gets %s', (locales, language) => {
  chooseLanguage(locales);
  expect([languageChoice().language, i18n.locale]).toEqual([language, language]);
});

test.each([
  ['en-US', 'Dec 21 – Dec 30, 2026'],
  ['ja-JP', '2026年12月21日 – 12月30日'],
  ['ko-KR', '2026년 12월 21일 – 12월 30일'],
])('a range of dates in %s gives its year where a date has it', (locale, shown) => {
  chooseLanguage([locale]);
  expect(formatDateRange({ first: '2026-12-21', last: '2026-12-30' })).toBe(shown);
});

test('this year’s dates still leave out the year after a change of language', () => {
  expect(formatDate('2026-10-04', '2026-10-05')).toBe('Oct 4');
  chooseLanguage(['ja-JP']);
  expect(formatDate('2026-10-04', '2026-10-05')).toBe('10月4日');
});

test('German on an American phone names months in German, and keeps the region’s numbers', () => {
  expect(formatDate('2026-10-04')).toBe('Oct 4, 2026');
  chooseLanguage(['de-US']);
  expect([formatDate('2026-10-04'), formatNumber(77_256)]).toEqual(['4. Okt. 2026', '77,256']);
});

test.each([
  ['4. Okt.', 'Until 4. Okt. Then 4. Okt.'],
  ['6 p. m.', 'Until 6 p. m. Then 6 p. m.'],
  [isolate('J.R.'), `Until ${isolate('J.R.')} Then ${isolate('J.R.')}`],
  ['4 Oct', 'Until 4 Oct. Then 4 Oct.'],
])('a sentence that ends in %s has one full stop', (ending, sentence) => {
  expect(t`Until ${ending}. Then ${ending}.`).toBe(sentence);
});

test('English has its ordinals', () => {
  const endingOf = (place) =>
    selectOrdinal(place, { one: 'st', two: 'nd', few: 'rd', other: 'th' });
  expect([1, 2, 3, 4, 11, 22, 1001].map(endingOf).join(' ')).toBe('st nd rd th th nd st');
});

test('Karantina sets only text of which it has every capital', () => {
  const isKarantina = (text) => displayFaceFor(text) === undefined;
  expect(['Großer Bär', 'Cœur d’été', '¡Montañés!', 'Peão'].every(isKarantina)).toBe(true);
  expect(['こと座', '거문고자리', 'GROẞ', 'Haÿ', 'Oui\u202f!'].some(isKarantina)).toBe(false);
});

test.each([
  ['dailyGoal', '８，０００', 8000],
  ['dailyGoal', '８、０００歩', 8000],
  ['dailyGoal', '1万歩', 10_000],
  ['dailyGoal', '1.2만 보', 12_000],
  ['dailyGoal', '8.000 Schritte', 8000],
  ['dailyGoal', '8\u202f000 pas', 8000],
  ['dailyGoal', '8 mil passos', 8000],
  ['weightKg', '６２．５ｋｇ', 62.5],
  ['weightKg', '６２。５キロ', 62.5],
  ['strideCm', '７０㎝', 70],
  ['heightCm', '1,8 mètres', 180],
])('%s typed as %s is %d', (name, typed, value) => {
  expect(readQuantity(name, typed, 'metric')).toEqual({ ok: true, value });
});

test.each([
  'コードは8BG49NF6YC-Miraです。',
  '「８ＢＧ４９ＮＦ６ＹＣ－Ｍｉｒａ」を入力してね',
  '８ＢＧ４９ＮＦ６ＹＣーMira',
  '코드 8BG49NF6YC-Mira를 입력해',
  'Voici «\u202f8BG49NF6YC-Mira\u202f»\u202f!',
  'Mein Code: „8BG49NF6YC-Mira“.',
  '¿8BG49NF6YC-Mira?',
])('an invite is found in %s', (text) => {
  expect(findCodes(text)).toMatchObject([{ key: 703710, nickname: 'Mira' }]);
});

/** All that a short life leaves on the phone and in its files. */
async function tracesIn(language) {
  chooseLanguage([language]);
  const phone = new TestPhone('ios');
  phone.newId = () => '5f0c1c1e-7d54-4b7a-9a55-0d1f6f0f3a11';
  await phone.onboard();
  await phone.engine.reminders.setOn(true);
  await phone.engine.duels.create('Mira', 3, null);
  phone.kill();
  phone.sensors.walks.push({
    from: phone.instant('2026-06-01 09:00'),
    to: phone.instant('2026-06-01 12:00'),
    steps: 21_345,
  });
  jest.setSystemTime(phone.instant('2026-06-02 08:00'));
  await phone.open();
  const backup = await phone.backUp();
  await phone.engine.backups.share('days');
  const [duel] = phone.state.walker.duels;
  phone.kill();
  const keys = await phone.storage.keys();
  return {
    backup,
    csv: phone.shared.at(-1).content,
    codes: [inviteMessage(duel, 'Mira').link, resultMessage(duel, 21_345).link],
    stored: await Promise.all(keys.map(async (key) => [key, await phone.storage.get(key)])),
  };
}

describe.each(LANGUAGES)('in %s', (language) => {
  beforeEach(() => chooseLanguage([language]));

  test('plural forms are those of Node’s own Intl', () => {
    const counts = [...indices(125), 1.5, 1001, 1_000_000];
    const formsBy = (Rules) =>
      counts.map((count) => new Rules([language], { type: 'cardinal' }).select(count));
    expect(formsBy(Intl.PluralRules)).toEqual(formsBy(runInNewContext('Intl.PluralRules')));
  });

  test('no message ends a sentence twice', () => {
    // A Spanish ordinal puts a full stop after its number, which is never a date.
    const values = new Proxy({}, { get: (_, name) => (name === 'number' ? '4' : '4. Okt.') });
    const texts = Object.keys(readCatalog(language)).map((id) => i18n._(id, values));
    expect(texts.filter((text) => text.endsWith('4. Okt.')).length).toBeGreaterThan(10);
    expect(texts.filter((text) => text.includes('..'))).toEqual([]);
  });

  test.each(['metric', 'imperial'])('each field reads the %s unit that it shows', (units) => {
    for (const [name, { min }] of Object.entries(QUANTITIES)) {
      const shown = showQuantity(name, min, units);
      const typed = `${shown} ${unitSymbol(name, units)}`;
      expect([typed, readQuantity(name, typed, units)]).toEqual([
        typed,
        { ...readQuantity(name, shown, units), ok: true },
      ]);
    }
  });

  test('a duel’s messages give their code, in any language and on one line too', () => {
    const names = ['Mira', 'さくら', '민준', 'Zoé d’Arc'];
    for (const index of indices(120)) {
      const nickname = names[index % names.length];
      const key = 703_710 + index;
      const startDate = shiftDate('2027-01-01', 3 * index);
      const days = DUEL_LENGTHS[index % DUEL_LENGTHS.length];
      const duel = newDuel({ key, startDate, days, role: 'challenger' });
      chooseLanguage([language]);
      const [invite, result] = [inviteMessage(duel, nickname), resultMessage(duel, 12_345)];
      chooseLanguage([LANGUAGES[index % LANGUAGES.length]]);
      for (const paste of [(text) => text, (text) => text.replace(/\n+/g, ' ')]) {
        const invites = (text) => findCodes(paste(text)).filter(({ kind }) => kind === 'invite');
        expect(new Set(invites(invite.text).map((code) => `${code.key} ${code.nickname}`))).toEqual(
          new Set([`${key} ${nickname}`]),
        );
        expect(invites(result.text)).toEqual([]);
        expect(findCodes(paste(result.text))).toContainEqual(
          expect.objectContaining({ key, steps: 12_345 }),
        );
      }
    }
  });

  test('storage, the backup, the CSV and duel codes are as in English', async () => {
    const traces = await tracesIn(language);
    expect(traces.csv).toContain('21345');
    expect(traces).toEqual(await tracesIn('en'));
  });
});
