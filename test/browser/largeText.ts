// These run in the page.

/** A browser has no system text size, so each text's own size is doubled in its place. */
export function doubleText() {
  const texts = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] *, input, textarea, select'),
  ].filter((element) => !getComputedStyle(element).fontFamily.includes('ionicons'));
  const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) =>
    element.style.setProperty('font-size', `${sizes[index] * 2}px`, 'important'),
  );
}

/** Texts that are cut off, or that lie on another. */
export function findDamagedText() {
  const root = document.querySelector('[aria-modal]') ?? document.getElementById('root');
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const faults = [];
  const lines = [];

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent.trim();
    if (!text || !node.parentElement.checkVisibility({ opacityProperty: true })) continue;
    for (const word of node.textContent.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      for (const { left, right, top, bottom, height } of range.getClientRects()) {
        // A line's box is taller than its ink.
        const line = {
          text,
          left: left + 1,
          right: right - 1,
          top: top + height / 5,
          bottom: bottom - height / 5,
        };
        for (let box = node.parentElement; box; box = box.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(box);
          const edge = box.getBoundingClientRect();
          if (overflowY === 'auto') line.scroller ??= box;
          const isCutAcross =
            overflowX !== 'visible' && (line.left < edge.left || line.right > edge.right);
          const isCutDown =
            !line.scroller &&
            overflowY === 'hidden' &&
            (line.top < edge.top || line.bottom > edge.bottom);
          if (isCutAcross || isCutDown) faults.push(`cut off: ${text}`);
        }
        if (line.scroller?.clientHeight < Math.min(120, line.scroller?.scrollHeight))
          faults.push('no room left to scroll in');
        lines.push(line);
      }
    }
  }

  lines.forEach((a, index) => {
    for (const b of lines.slice(0, index)) {
      const touches = a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      if (touches && a.scroller === b.scroller) faults.push(`${a.text} lies on ${b.text}`);
    }
  });
  return [...new Set(faults)];
}

/** Words too long for their place, which break over two lines with no hyphen. Codes and addresses may. */
export function findBrokenWords() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const words = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (getComputedStyle(node.parentElement).fontFamily.includes('SpaceMono')) continue;
    for (const word of node.textContent.matchAll(/(?<!\/\S*)\p{Script=Latin}{2,}/gu)) {
      const range = document.createRange();
      // A soft hyphen before the word is drawn as part of its first letter.
      range.setStart(node, word.index + 1);
      range.setEnd(node, word.index + word[0].length);
      if (range.getClientRects().length > 1) words.push(`broken: ${word[0]}`);
    }
  }
  return words;
}
