import { displayFaceFor } from '@/styles/typography';

const FULL_WIDTH = /[\u1100-\u11ff\u2e80-\uffef]/g;

/** As shares of the type size. */
const WIDTHS = { display: 0.4, system: 0.72, fullWidth: 1.05 };

function widthOf(name: string, fontSize: number) {
  const systemSize = displayFaceFor(name, { fontSize })?.fontSize;
  const { length } = name.toUpperCase();
  if (!systemSize) return length * WIDTHS.display * fontSize;
  const wide = name.match(FULL_WIDTH)?.length ?? 0;
  return (wide * WIDTHS.fullWidth + (length - wide) * WIDTHS.system) * systemSize;
}

/** The largest size, up to `size`, at which a name fits on one line in the face that it will get. */
export const fitHeadline = (name: string, size: number, width: number) =>
  Math.floor(size * Math.min(1, width / widthOf(name, size)));
