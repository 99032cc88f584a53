import { readInvite, readResult, type DuelResult, type Invite } from './codes';
import { withLinksOpened } from './link';
import { fromFullWidth, readNickname, withoutUnseen } from './nickname';

const LONGEST_NAME_TEXT = 300;

// The look-ahead lets matches overlap, so the word before it cannot hide a code.
const NAMED_INVITE =
  /(^|[^\dA-Za-z])(?=((?:[\dA-Za-z] *-? *){9}[\dA-Za-z])(?: ?[\p{Pd}\u2212\u30fc] ?|[ _])(.+))/gu;
const RESULT_WORD = /(?:^|[^\dA-Za-z])(?=((?:[\dA-Za-z] ?){11}[\dA-Za-z])(?![\dA-Za-z]))/g;
const BARE_CODE = /^[\s\p{P}`<>~\u2212\dA-Za-z]+$/u;
const BREAK_AFTER_TEN = /^(?:[^\dA-Za-z]*[\dA-Za-z]){10}[^\dA-Za-z]/;
const PUNCTUATION = /[\p{P}`<>~]/u;

/** Japanese and Korean join these to the name before them, with no space. */
const PARTICLE = /です|だよ|を|입니다|이에요|예요|[을를는]/;

const symbolsIn = (text: string) => text.replace(/[^\dA-Za-z]/g, '');

/** Where the name might end in the rest of its line, likeliest first. The name tag decides. */
function possibleNames(rest: string, startsLine: boolean): string[] {
  const line = rest.trim().slice(0, LONGEST_NAME_TEXT);
  const [word = ''] = line.split(' ');
  const endings = (text: string) => {
    const isBoundary = (index: number) => PUNCTUATION.test(text[index] ?? '.');
    const names = [];
    for (let end = text.length; end > 0; end--) {
      if (isBoundary(end) && !isBoundary(end - 1)) names.push(text.slice(0, end));
    }
    return names;
  };
  // Alone on its line, a code has no sentence to lend it punctuation other than a last stop.
  const asSent = startsLine && word === line ? [word.replace(/[.,。]$/, '')] : [];
  const beforeParticle = PARTICLE.test(word) ? word.split(PARTICLE, 1) : [];
  return [
    ...asSent,
    ...endings(word),
    ...beforeParticle,
    word,
    ...(startsLine ? endings(line).slice(0, 1) : []),
  ];
}

function namedInvites(text: string) {
  return [...text.matchAll(NAMED_INVITE)].map(([, before, code = '', rest = '']) => {
    if (!readInvite(symbolsIn(code), null)) return null;
    const invites = possibleNames(rest, before === '' || before === '\n')
      .map(readNickname)
      .map((name) => (name.ok ? readInvite(symbolsIn(code), name.value) : null));
    return invites.find((invite) => invite) ?? null;
  });
}

/**
 * Every well-formed code in whatever was typed or pasted. A few short words, or a mistyped invite
 * with a two-letter name, can pass for a result, so such a one counts only if it `isAwaited`.
 */
export function findCodes(
  pasted: string,
  isAwaited: (result: DuelResult) => boolean = () => true,
): (Invite | DuelResult)[] {
  const text = fromFullWidth(withoutUnseen(withLinksOpened(pasted)))
    .replace(/ +/g, ' ')
    .trim();
  // Ordinary words pass a 5-bit check, so an invite with no name counts only when it stands alone.
  const bare = BARE_CODE.test(text) ? symbolsIn(text) : '';
  const resultIn = (code: string, isDoubtful: boolean) => {
    const result = readResult(symbolsIn(code));
    return result && (!isDoubtful || isAwaited(result)) ? result : null;
  };
  return [
    ...namedInvites(text),
    readInvite(bare, null),
    resultIn(bare, BREAK_AFTER_TEN.test(text)),
    ...[...text.matchAll(RESULT_WORD)].map(([, code = '']) => resultIn(code, code.includes(' '))),
  ].filter((code) => code !== null);
}
