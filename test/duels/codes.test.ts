import * as fc from 'fast-check';

import { inviteMessage, resultMessage } from '@/components/duels/duelMessages';
import { ALPHABET, startMarkOf, writeInvite, writeResult } from '@/game/duels/codes';
import { newDuel } from '@/game/duels/duel';
import { findCodes } from '@/game/duels/findCodes';
import { chooseNickname, readNickname } from '@/game/duels/nickname';
import { shiftDate } from '@/game/time/calendar';

import vectors from '../fixtures/duel-codes.json';

test.each(vectors.invites)('the invite $code, both ways', ({ code, ...invite }) => {
  expect(writeInvite(invite)).toBe(code);
  expect(findCodes(code)).toEqual([{ kind: 'invite', ...invite }]);
});

test.each(vectors.results)('the result $code, both ways', ({ code, startDate, ...result }) => {
  expect(writeResult({ startDate, ...result })).toBe(code);
  expect(findCodes(code)[0]).toEqual({
    kind: 'result',
    startMark: startMarkOf(startDate),
    ...result,
  });
});

test.each([
  '8bg49nf6yc-Mira',
  '  8BG49 NF6YC - Mira \r\n',
  '8BG4-9NF6-YC-Mira',
  '8BG49NF6YC—Mira',
  '8BG49NF6YC Mira',
  '8BG49 NF6YC  Mira',
  '8BG49NF6YC_Mira',
  'The code is 8BG49NF6YC Mira, see you',
  'cairnstep://duels/enter?code=8BG49NF6YC-Mira',
  'Tap <cairnstep://duels/enter?code=8BG49NF6YC-Mira>.',
  '8BG49NF6YC\u2011Mira',
  '"8BG49NF6YC-Mira"',
  '“8BG49NF6YC–Mira”.',
  '*8BG49NF6YC-Mira*',
  '`8BG49NF6YC-Mira`',
  '8BG49NF6YC-Mira.',
  '\ufeff\u200e8BG\u200b49NF\u200d6YC\u00ad-Mira\u202c',
  '８ＢＧ４９ＮＦ６ＹＣ－Mira',
  'My invitation - 8BG49NF6YC-Mira! See you (everything-else can wait).',
  'use 8BG49NF6YC-Mira,ok?',
  '邀请码8BG49NF6YC-Mira。来吧',
])('an invite is found in %j', (text) => {
  expect(findCodes(text)).toMatchObject([{ key: 703710, nickname: 'Mira' }]);
});

test.each([
  ['8OO3IOOOO4-A', { key: 0, nickname: 'A' }],
  ['8oo3l oooo4.', { key: 0, nickname: null }],
  ['FZZSDZZZZS-Zoe\u0308-Ann B🚶', { nickname: 'Zoë-Ann B🚶' }],
  ['Join with (FZZSDZZZZS-Zoë-Ann_B🚶).', { nickname: 'Zoë-Ann B🚶' }],
  ['anwv vgoo r388', { steps: 24680 }],
  ['ANWV–VG00–R388', { steps: 24680 }],
  ['I got "ANWVVG00R388". Beat that!', { steps: 24680 }],
])('%j is read', (text, code) => {
  expect(findCodes(text)[0]).toMatchObject(code);
});

test.each([
  '8BG49NF6YC-Mina',
  'here is 8BG49NF6YC for you',
  '8BG49NF6Y',
  'XANWVVG00R388',
  'cairnstep://duels/enter?code=8BG49NF6YC-Mira%E0%A4',
  '',
])('%j holds no code', (text) => {
  expect(findCodes(text)).toEqual([]);
});

const terms = fc.record({
  key: fc.nat(2 ** 20 - 1),
  startDate: fc.nat(2 ** 14 - 1).map((days) => shiftDate('2025-01-01', days)),
  days: fc.constantFrom(1, 3, 7),
  role: fc.constantFrom('challenger', 'opponent'),
  steps: fc.nat(2 ** 24 - 1),
  nickname: fc.constant('Mira'),
});

function* slipsOf(code, length) {
  for (let at = 0; at < length; at++) {
    for (const symbol of ALPHABET) yield [...code].with(at, symbol).join('');
    for (let other = 0; other < at; other++)
      yield [...code].with(at, code[other]).with(other, code[at]).join('');
  }
}

test('no changed symbol, and no swap of two, is ever accepted', () => {
  const property = fc.property(terms, (duel) => {
    const invite = writeInvite(duel);
    for (const [code, length] of [
      [invite, 10],
      [invite.slice(0, 10), 10],
      [writeResult(duel), 12],
    ]) {
      expect(findCodes(code)[0].key).toBe(duel.key);
      expect([...slipsOf(code, length)].filter((slip) => slip !== code).flatMap(findCodes)).toEqual(
        [],
      );
    }
  });
  fc.assert(property, { numRuns: 100, seed: 9 });
});

test('any nickname arrives as it was sent, and no text throws', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string(),
  );
  const property = fc.property(terms, anyText, (duel, typed) => {
    expect(findCodes(typed.repeat(200))).toBeInstanceOf(Array);
    const { ok, value: nickname } = chooseNickname(typed);
    fc.pre(ok);
    const { code, link, text } = inviteMessage(newDuel(duel), nickname);
    expect(new URL(link).searchParams.get('code')).toBe(code);
    for (const pasted of [code, link, text]) expect(findCodes(pasted)[0].nickname).toBe(nickname);
  });
  fc.assert(property, { numRuns: 2000, seed: 16 });
});

test.each([
  ['  Ann \n B ', 'Ann B'],
  ['\u202eevil\u2069', 'evil'],
  ['<b>Bo</b>', '<b>Bo</b>'],
  ['می\u200cروم', 'می\u200cروم'],
  ['👨‍👩‍👧‍👦'.repeat(16), '👨‍👩‍👧‍👦'.repeat(16)],
  ['🇳🇿👍🏽'.repeat(8), '🇳🇿👍🏽'.repeat(8)],
  [`x${'\u0316'.repeat(50)}`, `x${'\u0316'.repeat(4)}`],
  ['🇳🇿'.repeat(17), undefined],
  ['a'.repeat(17), undefined],
  ['\u200b \u3164', undefined],
])('the nickname %j is kept as %j', (typed, nickname) => {
  expect(readNickname(typed).value).toBe(nickname);
});

test.each([
  ['J.R.', 'J.R'],
  ['Bo, . ,', 'Bo'],
  ['Ｊｏ！', 'Jo!'],
  ['...', undefined],
])('a player who types %j is %j on both phones', (typed, nickname) => {
  expect(chooseNickname(typed).value).toBe(nickname);
});

test('an overlong nickname is refused before any work is done on it', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const { problem } = readNickname(`x${'\u0301\u0316'.repeat(100_000)}`);
  expect([problem, normalize.mock.calls]).toEqual(['longName', []]);
  normalize.mockRestore();
  expect([1024, 1025].map((length) => readNickname('Bo'.padEnd(length)).ok)).toEqual([true, false]);
});

describe('a shared message', () => {
  const duel = newDuel({ key: 703710, startDate: '2027-01-07', days: 3, role: 'challenger' });

  test('gives the dates, the bare code and then the link', () => {
    expect(inviteMessage(duel, 'Mira').text.split('\n')).toEqual([
      'Who can walk more in 3 days (Jan 7 – Jan 9, 2027), you or me?',
      '',
      '8BG49NF6YC-Mira',
      '',
      expect.stringMatching(/^Paste this whole message/),
      'cairnstep://duels/enter?code=8BG49NF6YC-Mira',
    ]);
    expect(resultMessage(duel, 24_680).text).toMatch(
      /Jan 7 – Jan 9, 2027.*\nANWVVG00R388\n.*cairnstep:\/\/duels\/enter\?code=ANWVVG00R388$/s,
    );
  });

  test('ends its link in nothing that a messenger would cut off', () => {
    expect(inviteMessage(duel, '(Mira)!').link).toMatch(/-%28Mira%29%21$/);
  });

  test('leaves a name out of a link that it would make too long to scan', () => {
    const nickname = '👨‍👩‍👧‍👦'.repeat(16);
    const { link, text } = inviteMessage(duel, nickname);
    expect(findCodes(link)).toMatchObject([{ key: 703710, nickname: null }]);
    expect(findCodes(text)).toMatchObject([{ key: 703710, nickname }]);
  });
});
