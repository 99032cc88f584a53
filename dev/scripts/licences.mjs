// Lists what ships in the phone bundles by licence, for the About screen. Run `npm run build` first.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';

import { bundledPackages } from './bundled.cjs';

const TERMS_START =
  /Permission is hereby|Permission to use|Redistribution and use|Apache License|CC0 1\.0|SIL OPEN FONT LICENSE Version/;

const read = (path) => readFileSync(path, 'utf8').replaceAll('\r', '');

function packageIn(folder) {
  const { name, license } = JSON.parse(read(`${folder}/package.json`));
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  // Some packages ship without their terms. TypeScript's copy of Apache's is the standard text.
  const standard = license === 'Apache-2.0' ? read('node_modules/typescript/LICENSE.txt') : '';
  return { name, license, text: file ? read(`${folder}/${file}`) : standard };
}

const font = (name) => ({
  name,
  license: 'OFL-1.1',
  text: read(`assets/fonts/${name.replace(' ', '')}-OFL.txt`),
});

// config/constellations.json is made from this package, which is not a dependency.
const starData = {
  name: 'd3-celestial',
  license: 'BSD-3-Clause',
  text: read('assets/d3-celestial-LICENSE.txt'),
};

const licences = new Map();
for (const { name, license, text } of [
  packageIn('.'),
  starData,
  // These reach the bundles by way of the compiled/ folders.
  packageIn('node_modules/valibot'),
  packageIn('node_modules/make-plural'),
  ...bundledPackages().map(packageIn),
  font('Karantina'),
  font('Space Mono'),
  { name: 'Ionicons', license: 'MIT', text: read('assets/fonts/Ionicons-LICENSE.txt') },
]) {
  const entry = licences.get(license) ?? { name: license, works: [], text: '' };
  const start = Math.max(0, text.search(TERMS_START));
  const work = [name, ...(text.slice(0, start).match(/Copyright.*/g) ?? [])].join('\n');
  if (!entry.works.includes(work)) entry.works.push(work);
  entry.text ||= text
    .slice(start)
    .trim()
    .replace(/(?<!\n)\n(?!\n) */g, ' ');
  licences.set(license, entry);
}
writeFileSync('assets/licences.json', `${JSON.stringify([...licences.values()], null, 1)}\n`);
