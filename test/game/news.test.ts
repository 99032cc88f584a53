import { EVERY_PHONE, TestPhone } from '../support/TestPhone';

const kindsOf = (phone) => phone.state.walker.progress.notices.map((notice) => notice.kind);

test.each(EVERY_PHONE)('on %s an unseen cheer for the goal ends with its day', async (kind) => {
  const phone = await new TestPhone(kind).onboard({ dailyGoal: 1000 });
  await phone.walk(5000);
  expect(kindsOf(phone)).toEqual(['goal', 'challenge']);
  phone.background();
  await phone.waitUntil('2026-06-02 08:00');
  await phone.open();
  expect(kindsOf(phone)).toEqual(['challenge']);
});

test.each([
  ['the app is left', (phone) => phone.background()],
  ['the day ends', (phone) => phone.waitUntil('2026-06-04 00:01')],
])('the card about an absence goes when %s', async (_, moveOn) => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-01': 3000 });
  await phone.relaunch('2026-06-03 23:50');
  expect(phone.state.away.steps).toBe(3000);
  await moveOn(phone);
  expect(phone.state.away).toBeNull();
});
