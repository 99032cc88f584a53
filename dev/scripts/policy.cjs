// The policy is written once, in docs/privacy.md. `npm run policy` copies it for the About screen.
const { readFileSync, writeFileSync } = require('node:fs');

/** The page holds only headings and plain paragraphs. */
function readPolicy() {
  const [lead, ...sections] = readFileSync('docs/privacy.md', 'utf8')
    .split(/^#+ /m)
    .slice(1)
    .map((section) => {
      const blocks = section.trim().split(/\n\s*\n/);
      const [title, ...paragraphs] = blocks.map((block) => block.trim().replace(/\s+/g, ' '));
      return { title, text: paragraphs.join('\n\n') };
    });
  return { ...lead, sections };
}

if (require.main === module) {
  writeFileSync('assets/policy.json', `${JSON.stringify(readPolicy(), null, 2)}\n`);
}

module.exports = { readPolicy };
