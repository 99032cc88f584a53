import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { CodeCard } from '@/components/duels/CodeCard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** As RCTActionSheetManager.mm does, it calls nothing back for an app that was picked and cancelled. */
const iosShareSheet = (activityType, completed) => () =>
  new Promise((resolve) => {
    if (completed) resolve({ action: 'sharedAction', activityType });
    else if (activityType === null) resolve({ action: 'dismissedAction', activityType });
  });

const press = (name) => act(async () => void fireEvent.press(screen.getByText(name)));

afterEach(() => jest.clearAllMocks());

test.each([
  ['sent', 'Message', true],
  ['closed', null, false],
  ['cancelled inside an app', 'Message', false],
])('Share and Copy work after a share that was %s', async (_, activityType, completed) => {
  const share = jest
    .spyOn(Share, 'share')
    .mockImplementation(iosShareSheet(activityType, completed));
  render(<CodeCard title="Invite" message={{ code: 'A', link: 'B', text: 'C' }} testID="code" />);
  for (const name of ['Share', 'Share', 'Copy']) await press(name);
  expect(share).toHaveBeenCalledTimes(2);
  expect(setStringAsync.mock.calls).toEqual([['A']]);
  expect(screen.getByText(/^Copied/)).toBeOnTheScreen();
});
