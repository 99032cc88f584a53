/** The zeros of the scripts in which a phone may type or write its own digits. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1c50,
];

const ARABIC_SIGNS: Record<string, string> = { '٫': '.', '٬': ',', '٪': '%', '\u061c': '' };

function toWestern(character: string) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? (ARABIC_SIGNS[character] ?? character) : String(code - zero);
}

/** Rewrites the numbers in a text with the digits 0 to 9. */
export const withWesternDigits = (text: string) => text.replace(/[\u061c-\u1c59]/g, toWestern);
