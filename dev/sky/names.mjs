// Fills the catalogs' empty constellation and star names from d3-celestial 0.7 (BSD-3-Clause, Olaf
// Frohn). It takes the same folder as table.mjs.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pathOf, poFormat } from '../../locales/build/catalogs.js';

const OTHER_SCRIPTS = ['ja', 'ko'];

const read = (...path) => JSON.parse(readFileSync(`${join(...path)}.json`, 'utf8'));

const folder = process.argv[2];
const constellations = read(folder, 'constellations').features.map(({ properties }) => properties);
const stars = Object.values(read(folder, 'starnames'));
const rows = read('config/constellations');

function namesIn(language) {
  const find = (entries, name) =>
    entries.find((entry) => [entry.name, entry.la].includes(name) && entry[language])?.[language];
  // In Latin letters, a star with no name of the language's own keeps the international one.
  const starName = (name) => find(stars, name) ?? (OTHER_SCRIPTS.includes(language) ? '' : name);
  return rows.flatMap((row) => [
    [row.name, find(constellations, row.name) ?? ''],
    ...(row.stars.match(/[^\d,;][^,;]*/g) ?? []).map((name) => [name, starName(name)]),
  ]);
}

for (const locale of read('locales/languages').filter((language) => language !== 'en')) {
  const existing = readFileSync(pathOf(locale), 'utf8');
  const catalog = poFormat().parse(existing);
  for (const [id, name] of namesIn(locale)) {
    catalog[id].translation ||= name.replace(/\s+/g, ' ').trim();
  }
  writeFileSync(pathOf(locale), poFormat().serialize(catalog, { locale, existing }));
}
