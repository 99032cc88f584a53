const { readFileSync, readdirSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { buildSync } = require('esbuild');

const FOLDER = join(dirname(require.resolve('../package.json')), 'repositories');

/** Valibot relies on tree shaking, which Metro lacks. This writes the tenth of it that is called. */
function pickValibot() {
  const files = readdirSync(FOLDER, { recursive: true }).filter((file) => file.endsWith('.ts'));
  const code = files.map((file) => readFileSync(join(FOLDER, file), 'utf8')).join();
  const names = [...new Set(code.match(/(?<=\bv\.)[a-z]\w+/g))].sort();
  buildSync({
    stdin: { contents: `export { ${names} } from 'valibot';`, resolveDir: FOLDER },
    bundle: true,
    format: 'esm',
    outfile: join(FOLDER, 'compiled/valibot.js'),
  });
}

module.exports = { pickValibot };
