import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TestPhone, runTimers } from '../support/TestPhone';
import { renderApp } from '../support/renderApp';

const POLICY_LINK = 'cairnstep://settings/about';
const METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 800 },
  insets: { top: 24, bottom: 0, left: 0, right: 0 },
};

const wait = () => act(() => runTimers(1000));

test.each([
  ['closed', 'before'],
  ['open', 'before'],
  ['closed', 'after'],
  ['open', 'after'],
])(
  'the policy link shows the policy with the app %s, %s onboarding, and Back leads on',
  async (app, when) => {
    const phone = new TestPhone('android');
    if (when === 'after') (await phone.onboard()).kill();
    // A cold start can be slow to tell its link.
    Linking.getInitialURL.mockImplementation(
      () =>
        new Promise((resolve) => setTimeout(resolve, 500, app === 'closed' ? POLICY_LINK : null)),
    );
    renderApp(phone.createEngine(), METRICS);
    await wait();
    await wait();
    if (app === 'open') act(() => Linking.addEventListener.mock.lastCall[1]({ url: POLICY_LINK }));
    await wait();
    expect(screen.getByText('Privacy policy')).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('Back'));
    await wait();
    expect(screen.getByTestId(when === 'after' ? 'today-steps' : 'onboarding-next')).toBeVisible();
  },
);
