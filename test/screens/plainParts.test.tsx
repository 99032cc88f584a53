import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { StorageRefusal } from '@/components/common/StorageRefusal';
import { BoostButton } from '@/components/rewards/BoostButton';
import { CHALLENGES } from '@/config/challenges';
import { useBackupProblem } from '@/hooks/backup/useBackupProblem';
import { useChallenge } from '@/hooks/circuit/useChallenge';
import { EngineContext } from '@/hooks/common/useEngine';

import { TestPhone, settle } from '../support/TestPhone';

let phone;
const wrapper = ({ children }) => <EngineContext value={phone.engine}>{children}</EngineContext>;

beforeEach(async () => {
  phone = await new TestPhone().onboard();
});

test('Boost still waits for its ad on a later visit, and tells of its failure once', async () => {
  const visit = () => render(<BoostButton />, { wrapper });
  phone.ads.showRewarded = () => new Promise(() => {});
  visit();
  fireEvent.press(screen.getByTestId('boost-button'));
  await act(settle);
  screen.unmount();

  visit();
  expect(screen.getByTestId('boost-button')).toBeDisabled();
  expect(screen.getByText('Waiting for the ad…')).toBeOnTheScreen();
  await act(() => phone.waitUntil('2026-06-01 08:02'));
  expect(screen.getByTestId('boost-button')).toBeEnabled();
  expect(screen.getByText(/^The ad failed/)).toBeOnTheScreen();
  screen.unmount();

  visit();
  expect(screen.queryByText(/^The ad failed/)).toBeNull();
});

test('the errors of a refused save last until storage takes a write', async () => {
  const backup = await phone.backUp();
  await settle();
  const write = jest.spyOn(phone.storage, 'set').mockRejectedValue(new Error('Full'));
  const outcome = await phone.restore(backup);
  const { result } = renderHook(() => useBackupProblem(outcome), { wrapper });
  render(<StorageRefusal />, { wrapper });
  await act(() => phone.waitUntil('2026-06-01 08:02'));
  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  expect(result.current).toMatch('couldn’t save');

  write.mockRestore();
  await act(() => phone.waitUntil('2026-06-01 08:03'));
  expect([screen.toJSON(), result.current]).toEqual([null, null]);
});

test.each([
  ['bronze-total', expect.stringMatching(/^Jun 4\D+6$/)],
  ['bronze-day', null],
  ['silver-total', null],
])(
  'on the fifth day, the list gives %s the dates of its window, if it has one',
  async (id, dates) => {
    await phone.relaunch('2026-06-05 08:00');
    const challenge = CHALLENGES.find((each) => each.id === id);
    const { result } = renderHook(() => useChallenge(challenge), { wrapper });
    expect(result.current.windowDates).toEqual(dates);
  },
);
