// Cuts Ionicons down to the glyphs named in icons.txt, which are all that `Icon` accepts.
import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const WHOLE_SET = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const codePoints = JSON.parse(readFileSync(`${WHOLE_SET}/glyphmaps/Ionicons.json`, 'utf8'));
const names = readFileSync('dev/art/icons.txt', 'utf8').match(/\S+/g).sort();

const unknown = names.filter((name) => !(name in codePoints));
if (unknown.length > 0) throw new Error(`Ionicons has no ${unknown.join(', ')}`);

const font = await subsetFont(
  readFileSync(`${WHOLE_SET}/Fonts/Ionicons.ttf`),
  String.fromCodePoint(...names.map((name) => codePoints[name])),
);
writeFileSync('assets/fonts/Ionicons-Subset.ttf', font);
writeFileSync('assets/fonts/Ionicons-Subset.json', `${JSON.stringify(codePoints, names, 2)}\n`);
