const encoder = new TextEncoder();

/** Seven characters that change whenever one character of the text does. */
export function checksumOf(text: string): string {
  // Four bytes at a time, as every launch checks every year in an interpreter.
  const bytes = encoder.encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let hash = bytes.length;
  for (let index = 0, { length } = words; index < length; index++) {
    hash = ((hash << 5) | (hash >>> 27)) ^ (words[index] ?? 0);
  }
  return (hash >>> 0).toString(36).padStart(7, '0');
}
