// Finds the words in data files, where no macro can mark them. A text is its own id, but
// for a constellation's figure, since Peacock is also a star.
const { basename } = require('node:path');

const TEXTS_IN = {
  'permissionTexts.json': (texts) =>
    Object.values(texts).map((text) => [
      text,
      'In the system’s permission dialog. Use no straight double quotes.',
    ]),

  'widgetTexts.json': (texts) =>
    Object.values(texts).map((text) => [
      text,
      'A widget’s name or description in the system’s list. Use no straight quotes.',
    ]),

  'policy.json': (policy) =>
    [policy, ...policy.sections].flatMap(({ title, text }) => [
      [title, 'A heading of the privacy policy.'],
      ...text.split('\n\n').map((paragraph) => [paragraph, 'Privacy policy. Keep every fact.']),
    ]),

  'constellations.json': (rows) =>
    rows.flatMap(({ name, depicts, stars }) => [
      [name, 'A constellation.'],
      [
        `figure.${depicts}`,
        `What ${name} depicts, shown under its name, with no article. Where the two would be the same, give the Latin name.`,
        depicts,
      ],
      ...stars
        .split(';')
        .flatMap((star) => star.split(',').slice(3))
        .map((star) => [star, 'A star.']),
    ]),
};

module.exports = {
  match: (path) => basename(path) in TEXTS_IN,
  extract(path, code, onMessage) {
    for (const [id, comment, message = id] of TEXTS_IN[basename(path)](JSON.parse(code))) {
      onMessage({ id, message, comment, origin: [path, 1] });
    }
  },
};
