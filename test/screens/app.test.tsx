import { act, fireEvent, screen } from '@testing-library/react-native';
import * as haptics from 'expo-haptics';
import { Modal } from 'react-native';

import * as pace from '@/game/climb/pace';
import { createPhone } from '@/services/phone';
import { createEngine } from '@/stores/engine';

import { systemSheet } from '../fakes/FakeModal';
import { plugIn } from '../fakes/nativeModules';
import { EVERY_PHONE, TestPhone, runTimers } from '../support/TestPhone';
import { renderApp } from '../support/renderApp';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const wait = (duration = 1000) => act(() => runTimers(duration));

async function press(element) {
  fireEvent.press(typeof element === 'string' ? screen.getByTestId(element) : element);
  await wait();
}

/** The whole app on every shipped adapter. Only the native modules are fakes. */
async function launch() {
  renderApp(createEngine(createPhone()), METRICS);
  await wait();
  await wait();
}

async function onboard(kind) {
  const phone = new TestPhone(kind, '2026-06-01 14:00');
  phone.sensors.permission.status = 'undetermined';
  plugIn(phone);
  await launch();
  await press('onboarding-next');
  await press('onboarding-next');
  expect(screen.getByText('Counting needs motion access')).toBeOnTheScreen();
  expect(phone.sensors.permission.status).toBe('undetermined');
  await press('onboarding-next');

  return async function walk(steps) {
    phone.sensors.walks.push({ from: Date.now(), to: Date.now() + steps * 400, steps });
    await wait(steps * 400);
    await act(async () => phone.sensors.deliver());
    await wait();
  };
}

afterEach(() => jest.restoreAllMocks());

test.each(EVERY_PHONE)('on %s: onboard, walk, celebrate once, relaunch', async (kind) => {
  const tap = jest.spyOn(haptics, 'notificationAsync');
  const walk = await onboard(kind);
  await walk(600);
  expect(screen.getByTestId('celebration-level')).toHaveTextContent('Level 2');
  expect(tap).toHaveBeenCalledTimes(1);
  await press('celebration-dismiss');

  screen.unmount();
  await launch();
  expect(screen.getByTestId('today-steps')).toHaveTextContent('600');
  expect(screen.getByTestId('level')).toHaveTextContent('Level 2');
  expect(screen.queryByTestId('celebration-level')).toBeNull();
});

test('Android’s back button dismisses a celebration', async () => {
  const walk = await onboard('android');
  await walk(600);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await wait();
  expect(screen.queryByTestId('celebration-level')).toBeNull();
});

test('an error on one screen offers a way back, and counting goes on', async () => {
  const walk = await onboard('ios');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(pace, 'daysToEarn').mockImplementation(() => {
    throw new Error('A fault in Levels');
  });
  await press(screen.getByText('Levels'));
  expect(screen.getByText('This screen lost its way')).toBeOnTheScreen();
  await walk(120);
  await press(screen.getByText('Go back'));
  expect(screen.getByTestId('today-steps')).toHaveTextContent('120');
});

test('a celebration earned under a system sheet takes no touches, and opens once that is gone', async () => {
  const walk = await onboard('ios');
  systemSheet.isOpen = true;
  await walk(300);
  await walk(300);
  const around = [];
  for (let view = screen.getByTestId('modal-never-presented'); view; view = view.parent)
    around.push(view.props.pointerEvents);
  systemSheet.isOpen = false;
  expect(around).toContain('none');

  await wait();
  await wait();
  await press('celebration-dismiss');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
