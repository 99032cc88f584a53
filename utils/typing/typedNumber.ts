/** The zeros of the scripts whose keypads type their own digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function toAscii(character: string) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  if (zero !== undefined) return String(code - zero);
  return { '٫': '.', '٬': ',', '’': "'", '′': "'", '”': '"' }[character] ?? character;
}

export const tidyTyping = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[^ -~]/g, toAscii)
    .trim()
    .toLowerCase();

// Thousands are grouped by three, or by two and then three as in India.
const GROUPED = /^([1-9]\d{0,2}([ ,.'])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/**
 * Reads "93,5", "8.000" or "8 000" as people mean them. A lone mark before three digits could be
 * a decimal mark or a thousands mark, so the reading that `fits` the field wins.
 */
export function readNumber(text: string, fits: (value: number) => boolean): number | undefined {
  const grouped = GROUPED.exec(text);
  const plain = PLAIN.exec(text);
  const readings = [
    grouped && `${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`,
    plain && `${plain[1]}.${plain[2] ?? ''}`,
  ];
  return readings.flatMap((reading) => (reading ? [Number(reading)] : [])).find(fits);
}
