import { act, fireEvent, screen } from '@testing-library/react-native';
import { I18nManager, Linking } from 'react-native';

import { withFinishedDuels } from '@/dev/samples/sampleDuels';
import { sampleWalker } from '@/dev/samples/sampleWalker';
import { LINKING } from '@/navigation/routes';
import { storedValuesOf } from '@/repositories/collections';

import { TestPhone, runTimers } from '../support/TestPhone';
import { renderApp } from '../support/renderApp';

const NO_INSETS = { frame: {}, insets: { top: 0, bottom: 0, left: 0, right: 0 } };
const wait = () => act(() => runTimers(1000));

async function open(path) {
  const phone = new TestPhone('ios', '2026-06-10 15:00');
  const { walker } = sampleWalker(60, { now: Date.now(), zone: phone.zone });
  const profile = { ...walker.profile, remindersOn: true };
  for (const [key, text] of storedValuesOf(withFinishedDuels({ ...walker, profile }, 1)))
    await phone.storage.set(key, text);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`cairnstep://${path}`);
  renderApp(phone.createEngine(), NO_INSETS);
  for (let turn = 0; turn < 3; turn++) await wait();
}

/** React Native's source turns aria-* into native props in these three alone. */
const aria = ({ type, props }, name) =>
  ['View', 'Text', 'TextInput'].includes(type) ? props[`aria-${name}`] : undefined;

const isHidden = (view) => aria(view, 'hidden') || view.props.accessibilityElementsHidden;

const labelOf = (view) => aria(view, 'label') ?? view.props.accessibilityLabel;

const canBeFocused = ({ type, props }) => type !== 'View' || props.accessible;

const needsName = ({ type, props }) =>
  /Switch|TextInput|Picker/.test(type) ||
  /^(button|radio|link|img|image|progressbar|slider|adjustable)$/.test(
    props.role ?? props.accessibilityRole,
  );

/** What a screen reader says for a native view: its label, or else the text inside it. */
function nameOf(view) {
  if (typeof view === 'string') return view;
  if (isHidden(view)) return '';
  return labelOf(view) ?? (view.children ?? []).map(nameOf).join(' ');
}

const controlsIn = (view) =>
  typeof view === 'string' || isHidden(view)
    ? []
    : [...(needsName(view) ? [view] : []), ...(view.children ?? []).flatMap(controlsIn)];

const controls = () => [screen.toJSON()].flat().flatMap(controlsIn);

const EXAMPLES = {
  'circuit/:id': 'circuit/bronze-day',
  'duels/:id': 'duels/sample-0',
  'days/:date': 'days/2026-06-09',
};

afterEach(() => jest.restoreAllMocks());

const PATHS = Object.values(LINKING.config.screens).map((path) => EXAMPLES[path] ?? path);

test.each(PATHS)('every control at /%s has a name on a phone', async (path) => {
  await open(path);
  expect(screen.queryByText('This screen lost its way')).toBeNull();
  expect(controls().length).toBeGreaterThan(0);
  const unnamed = controls().filter(
    (control) => !canBeFocused(control) || !/\w/.test(nameOf(control)),
  );
  expect(unnamed.map(({ type, props }) => `${type} ${props.testID}`)).toEqual([]);
});

test('the switch, the picker and a field are named in the props that a phone reads', async () => {
  await open('settings');
  expect(controls().map(labelOf)).toEqual(
    expect.arrayContaining(['Remind me to walk', 'Reminder time', 'Weight, in kg']),
  );
});

test('iOS allows no swipe back while there are unsaved edits', async () => {
  await open('settings');
  const canSwipe = () =>
    screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled !== false;
  const swipes = [canSwipe()];
  fireEvent.changeText(screen.getByTestId('weight-input'), '81');
  await wait();
  swipes.push(canSwipe());
  fireEvent.press(screen.getByTestId('settings-save'));
  await wait();
  expect([...swipes, canSwipe()]).toEqual([true, false, true]);
});

test.each([false, true])('the back arrow is mirrored if the phone is (%s)', async (isRTL) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  await open('badges');
  const back = controls().find((control) => nameOf(control) === 'Back');
  expect(JSON.stringify(back.children[0].props.style).includes('"scaleX":-1')).toBe(isRTL);
});

test('a cairnstep:// link fills in Enter code', async () => {
  await open('duels/enter?code=8BG49NF6YC-Mira%2541');
  expect(screen.getByTestId('code-input').props.value).toBe('8BG49NF6YC-Mira%41');
});
