import { areRemindersToOffer } from '@/game/reminders/offer';

import { TestPhone } from '../support/TestPhone';
import { walkDaily } from '../support/walkDaily';

const newPhone = () => new TestPhone('ios', '2026-06-01 08:00').onboard({ dailyGoal: 1000 });

function isOffered({ engine }) {
  const { walker, game, lastVisit } = engine.store.getState();
  return areRemindersToOffer(walker, game, lastVisit);
}

test('reminders are offered after a met day, even one that a missed day followed, until answered', async () => {
  const phone = await walkDaily(await newPhone(), [999]);
  expect(isOffered(phone)).toBe(false);
  await walkDaily(phone, [1000, 0]);
  expect(isOffered(phone)).toBe(true);
  await phone.engine.cards.noteRemindersOffered();
  await walkDaily(phone, [1000]);
  expect(isOffered(phone)).toBe(false);
});

test('a walker who had reminders and switched them off is not offered them', async () => {
  const phone = await newPhone();
  await phone.engine.reminders.setOn(true);
  await phone.engine.reminders.replan();
  await walkDaily(phone, [0, 1000]);
  expect(isOffered(phone)).toBe(false);
  await phone.engine.reminders.setOn(false);
  expect(isOffered(phone)).toBe(false);
});
