// Fails the lint on any word that a walker could meet outside the catalogs.
const lingui = require('eslint-plugin-lingui');

const CODE = [
  /^(Cairnstep|UTC)$/,
  // An identifier, a key or a file name. LONE_WORDS finds those that are words after all.
  /^[^A-Z\s]\S*$/,
  /^[A-Z][a-z]*[A-Z]\w*[a-z]\w*$/,
  // Paths, transforms, colours and times.
  /^[MLQTa][MLHVCSQTAZmlhvcqaz\d\s.,:-]*$/,
  /^M-?[\d.]+[ ,-]/,
  /\b(rgba?|hsl|translate|scale|rotate|matrix)\(/,
].map(({ source }) => source);

const unlocalized = (...ignore) => [
  'error',
  {
    ignore: [...CODE, ...ignore],
    ignoreNames: [
      'testID',
      'screen',
      'band',
      'fontFamily',
      'timeZone',
      'initialRouteName',
      'preserveAspectRatio',
    ],
    ignoreFunctions: [
      '*Error',
      'RegExp',
      'navigate',
      '*.navigate',
      'StackActions.*',
      '*.normalize',
    ],
  },
];

const TEXT_NAME =
  '/^(label|title|text|hint|note|detail|error|reason|placeholder|body|alt|aria-(label|valuetext|roledescription)|accessibility(Label|Hint))$/';
const TEXT_PLACES = [
  `JSXAttribute[name.name=${TEXT_NAME}]`,
  `JSXAttribute[name.name=${TEXT_NAME}] > JSXExpressionContainer`,
  "JSXOpeningElement[name.name='Field'] > JSXAttribute[name.name='unit']",
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `Property[key.name=${TEXT_NAME}]`,
];
const WORD = 'Literal[value=type(string)][value=/^[^A-Z ]*[a-z][^ ]*$/]';
const CHOICE = ':matches(ConditionalExpression, LogicalExpression)';
const WORDS_CALL = '/^(t|plural|(format|describe)[A-Z].*)$/';

/** To Lingui's rule 'steps' looks like 'metric', so a lower-case word is judged by where it stands. */
const LONE_WORDS = [
  'JSXText[value=/(^|[^A-Za-z])[a-z]/]',
  ...TEXT_PLACES.flatMap((place) => [
    `${place} > ${WORD}`,
    `${place} > ${CHOICE} > ${WORD}`,
    `${place} > ${CHOICE} > ${CHOICE} > ${WORD}`,
    `${place} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/]`,
  ]),
  // The other choice is text.
  ...['consequent', 'alternate', 'left'].flatMap((side) => [
    `${CHOICE}[${side}.callee.name=${WORDS_CALL}] > ${WORD}`,
    `${CHOICE}[${side}.tag.name='t'] > ${WORD}`,
  ]),
  // Glued to a figure.
  `BinaryExpression[operator='+'] > Literal[value=/ [a-z]|[a-z] /]`,
  'TemplateElement[value.cooked=/^ [a-z]{2,}\\W*$|^[a-z]{2,} $/]:not(:matches(TaggedTemplateExpression, CallExpression[callee.name=/^(t|msg|plural|select|selectOrdinal)$/], NewExpression) *)',
].map((selector) => ({ selector, message: 'This word is not marked for translation.' }));

module.exports = [
  {
    files: ['*/**/*.{ts,tsx}'],
    ignores: ['test/**', 'dev/**'],
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': unlocalized(),
      'no-restricted-syntax': ['error', ...LONE_WORDS],
    },
  },
  // Below the screens, a word in capitals is a platform's constant.
  {
    files: ['{modules,repositories,services,widgets}/**/*.{ts,tsx}', 'config/southernRegions.ts'],
    rules: { 'lingui/no-unlocalized-strings': unlocalized('^[A-Z_ ]+$') },
  },
  // Routes, folders, lands and Health Connect's types have capitalised ids.
  {
    files: [
      '{navigation,services/files,services/health,game/trail}/*.{ts,tsx}',
      '{config,styles/scene}/lands.ts',
    ],
    rules: { 'lingui/no-unlocalized-strings': unlocalized('^\\w+$') },
  },
  {
    files: ['styles/scene/figure.ts'],
    rules: {
      'lingui/no-unlocalized-strings': unlocalized(
        '^(Meadow|Woodland|River|Canyon|Highland|Summit)$',
      ),
    },
  },
  // Drawings, and what other apps write in their files.
  {
    files: ['styles/scene/lands/*.ts', 'components/scene/svgText.ts', 'config/importWords.ts'],
    rules: { 'lingui/no-unlocalized-strings': 'off' },
  },
];
