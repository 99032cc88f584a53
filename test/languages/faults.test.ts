import { catalogFaults } from '@/locales/build/faults';

const STEPS = '{steps, plural, one {{count} step by {day}} other {{count} steps by {day}}}';

const faultsOf = (language, message, translation) =>
  catalogFaults(language, { id: { message, translation } }, { id: { message } });

test.each([
  ['de', STEPS, '{steps, plural, one {Ein Schritt} other {{count} Schritte}} bis {day}'],
  [
    'pt',
    STEPS,
    '{steps, plural, =0 {Nada} one {{count} passo} many {{count} de passos} other {{count} passos}} até {day}',
  ],
  ['ja', STEPS, '{day}までに{count}歩'],
  ['fr', 'Against {name}', 'Face à l’ami {name}'],
])('%s: %s as %s passes', (language, message, translation) => {
  expect(faultsOf(language, message, translation)).toEqual([]);
});

test.each([
  ['not translated', 'de', 'Back', ''],
  ['lacks {name}', 'de', 'Against {name}', 'Gegen'],
  ['unknown {Name}', 'de', 'Against {name}', 'Gegen {Name}'],
  ['lacks {name}', 'fr', 'From {name}', "D'{name}'"],
  ['cannot be parsed', 'de', 'Against {name}', 'Gegen {name'],
  ['has a #', 'de', STEPS, '{steps, plural, one {# Schritt} other {# Schritte}} bis {day}'],
  ['unknown {steps}', 'ja', STEPS, '{day}までに{steps}歩'],
  ['lacks the form "one"', 'de', STEPS, '{steps, plural, other {{count} Schritte}} bis {day}'],
  [
    'form "one" that the language lacks',
    'ko',
    STEPS,
    '{day} {steps, plural, one {{count}} other {{count}}}',
  ],
  [
    'loses a placeholder',
    'de',
    STEPS,
    '{steps, plural, one {Ein Schritt} other {{count} bis {day}}}',
  ],
  ['{count} is not a number', 'de', STEPS, '{count, plural, one {{count}} other {{count}}} {day}'],
])('"%s" is found', (fault, language, message, translation) => {
  expect(faultsOf(language, message, translation)).toContainEqual(expect.stringContaining(fault));
});

test('a catalog is stale when the source gains or loses a message', () => {
  const catalog = { old: { message: 'Old', translation: 'Alt' } };
  expect(catalogFaults('de', catalog, { new: { message: 'New' } })).toEqual([
    expect.stringMatching(/^no longer in the source.*Old$/),
    expect.stringMatching(/^not in the catalog.*New$/),
  ]);
});
