import { fail, succeed, type Result } from '@/utils/result';

export const LONGEST_NICKNAME = 16;
/** Sixteen of the longest emoji fit, and so does the invite's QR code. */
const MOST_CODE_UNITS = 256;
/** Longer text is refused before it is tidied, which can take seconds. */
const LONGEST_TYPING = 4 * MOST_CODE_UNITS;

export type NicknameProblem = 'noName' | 'longName';

// Control characters and direction marks could break or reorder the text around a name. Joiners
// and tags stay where emoji and scripts need them, which is never after plain ASCII.
const JOINERS = /[\u200c\u200d\u{e0020}-\u{e007f}]/u;
const UNSEEN = /[\p{Cc}\p{Cf}\p{Cs}\u034f\u115f\u1160\u2800\u3164\uffa0]/gu;
const STRAY_JOINERS =
  /(^|[\n -~])(?:[\u200c\u200d\u{e0020}-\u{e007f}]|[\ufe0e\ufe0f](?!\u20e3))+/gu;
const PILED_MARKS = /(\p{M}{4})\p{M}+/gu;

// What a reader sees as one character. Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u200c\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.?)*/gu;

export const withoutUnseen = (text: string) =>
  text
    .replace(/[\r\u2028\u2029]/g, '\n')
    .replace(/[^\S\n\ufeff]/g, ' ')
    .replace(UNSEEN, (character) =>
      character === '\n' || JOINERS.test(character) ? character : '',
    )
    .replace(STRAY_JOINERS, '$1');

export const fromFullWidth = (text: string) =>
  text.replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'));

export function readNickname(typed: string): Result<string, NicknameProblem> {
  if (typed.length > LONGEST_TYPING) return fail('longName');
  // Spaces travel as underscores, so both phones show an underscore as a space.
  const nickname = withoutUnseen(typed)
    .normalize('NFC')
    .replace(PILED_MARKS, '$1')
    .replace(/[\s_]+/g, ' ')
    .trim();
  if (nickname === '') return fail('noName');
  const isTooLong =
    nickname.length > MOST_CODE_UNITS ||
    (nickname.match(CHARACTER)?.length ?? 0) > LONGEST_NICKNAME;
  return isTooLong ? fail('longName') : succeed(nickname);
}

/** A name as the friend's phone will read it from a message, so that both show the same. */
export function chooseNickname(typed: string) {
  const name = readNickname(typed);
  return name.ok ? readNickname(fromFullWidth(name.value).replace(/[ _.,。]+$/, '')) : name;
}
