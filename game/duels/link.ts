const LINK_START = 'cairnstep://duels/enter?code=';
const LINK = /cairnstep:\/\/duels\/enter\?code=([\w%-]+)/gi;

/** A longer link makes a QR code too fine for a camera. */
const LONGEST_LINK = 400;

// A messenger would take these for the sentence's own punctuation, and end the link before them.
const LEFT_BY_ENCODING = /[!'()*.~]|[-_]$/g;

const linkWith = (code: string) =>
  LINK_START +
  encodeURIComponent(code).replace(
    LEFT_BY_ENCODING,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** Opens Enter code, filled in. An invite goes without its name where that is too long. */
export function linkTo(code: string) {
  const link = linkWith(code);
  return link.length <= LONGEST_LINK ? link : linkWith(code.replace(/-.*/, ''));
}

/** Puts the code of each link in the link's place, on a line of its own. */
export const withLinksOpened = (text: string) =>
  text.replace(LINK, (_, code: string) => {
    try {
      return `\n${decodeURIComponent(code)}\n`;
    } catch {
      return '\n';
    }
  });
