import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { HOME_LINK } from '@/widgets/links';

import { TestPhone, runTimers } from '../support/TestPhone';
import { renderApp } from '../support/renderApp';

const wait = () => act(() => runTimers(1000));

test('a widget’s link goes back to the one Home, from a Settings that offers no widget it lacks', async () => {
  const phone = await new TestPhone().onboard();
  phone.kill();
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  renderApp(phone.createEngine(), { frame, insets: { top: 47, bottom: 34, left: 0, right: 0 } });
  await wait();
  await wait();
  fireEvent.press(screen.getByText('Settings'));
  await wait();
  expect(screen.getByText('Counting status')).toBeOnTheScreen();
  expect(screen.queryByText('Add a widget')).toBeNull();

  act(() => Linking.addEventListener.mock.lastCall[1]({ url: HOME_LINK }));
  await wait();
  const count = (id) => screen.queryAllByTestId(id, { includeHiddenElements: true }).length;
  expect([count('today-steps'), count('settings-save')]).toEqual([1, 0]);
});
