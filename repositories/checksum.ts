const encoder = new TextEncoder();

/** Seven characters that change whenever one character of the text does. */
export function checksumOf(text: string): string {
  // Four bytes at a time, as every launch checks every year in an interpreter.
  const bytes = encoder.encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const hash = words.reduce((mixed, word) => ((mixed << 5) | (mixed >>> 27)) ^ word, bytes.length);
  return (hash >>> 0).toString(36).padStart(7, '0');
}
