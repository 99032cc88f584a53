/** @jest-environment node */
import * as parser from '@typescript-eslint/parser';
import { Linter } from 'eslint';

import rules from '@/locales/build/lintRules';

const lint = (code, filename = 'components/Sample.tsx') =>
  new Linter()
    .verify(code, [{ files: ['**/*.{ts,tsx}'], languageOptions: { parser } }, ...rules], filename)
    .map(({ ruleId }) => ruleId);

test.each([
  '<Text>Keep walking</Text>',
  '<Text>steps</Text>',
  '<Text>{count} steps</Text>',
  "<Text>{isMet ? 'met' : null}</Text>",
  '<Button label="Save" />',
  '<Field unit="steps" />',
  '<View aria-label="close" />',
  '<View accessibilityHint="opens the day" />',
  '<View accessibilityLabel={`${count} steps`} />',
  "<View accessibilityValue={{ text: 'half' }} />",
  'const say = (count) => `${count} steps`',
  "const say = (count) => count + ' steps'",
  "const say = (date) => (isToday ? 'today' : formatDate(date))",
  "const ROWS = [{ title: 'Laced Up' }] as const",
  'const TITLE = t`Stats`',
])('%s fails the lint', (code) => {
  expect(lint(code)).toContainEqual(expect.stringMatching(/^(lingui\/|no-restricted-syntax)/));
});

test.each(['game/rule.ts', 'stores/action.ts', 'services/phone.ts', 'config/table.ts'])(
  'prose in %s fails it',
  (filename) => {
    expect(lint("const problem = 'not a code'", filename)).toEqual([
      'lingui/no-unlocalized-strings',
    ]);
  },
);

test.each([
  'const Save = () => <Button label={t`Save`} kind="second" testID={`save-${id}`} />',
  'const say = (steps) => plural(steps, { one: `${count} step`, other: `${count} steps` })',
  "const units = isImperial ? 'imperial' : 'metric'",
])('%s passes', (code) => {
  expect(lint(code)).toEqual([]);
});
