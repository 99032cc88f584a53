import { withWesternDigits } from '../digits';

export const tidyTyping = (text: string) =>
  withWesternDigits(text.normalize('NFKC'))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[’′]/g, "'")
    .replace(/”/g, '"')
    // A Japanese keyboard's comma and full stop.
    .replace(/、/g, ',')
    .replace(/。/g, '.')
    .trim()
    .toLowerCase();

// Thousands are grouped by three, or by two and then three as in India.
const GROUPED = /^([1-9]\d{0,2}([ ,.'])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/**
 * Reads "93,5", "8.000" or "8 000" as people mean them. A lone mark before three digits could be
 * a decimal mark or a thousands mark. It marks thousands wherever a thousand `fits` the field.
 */
export function readNumber(text: string, fits: (value: number) => boolean): number | undefined {
  const grouped = GROUPED.exec(text);
  const plain = PLAIN.exec(text);
  const isDecimal = plain && ((plain[2] ?? '').length < 3 || plain[1] === '0' || !fits(1000));
  const readings = [
    grouped && `${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`,
    isDecimal && `${plain[1]}.${plain[2] ?? ''}`,
  ];
  return readings.flatMap((reading) => (reading ? [Number(reading)] : [])).find(fits);
}
