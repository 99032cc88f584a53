import { TestPhone } from './TestPhone';

/** Meets a goal of 1,000 on the first three days, and stands at 400 on the fourth at noon. */
export async function threeDayStreak(kind, zone = 'Europe/Berlin') {
  const phone = await new TestPhone(kind, '2026-06-01 08:00', zone).onboard({ dailyGoal: 1000 });
  for (const day of [1, 2, 3, 4]) {
    await phone.relaunch(`2026-06-0${day} 10:00`);
    await phone.walk(day < 4 ? 1000 : 400);
  }
  await phone.relaunch('2026-06-04 12:00');
  return phone;
}

/** Walks on each date from 10:00 with the app closed, and opens it that evening. */
export async function walkNightly(phone, dates, steps = 9000) {
  for (const date of dates) {
    phone.walkDays({ [date]: steps });
    await phone.relaunch(`${date} 22:00`);
  }
  return phone;
}

/** With the app closed, walks from a time on the phone's clock. */
export async function walkAt(phone, when, steps) {
  phone.kill();
  await phone.waitUntil(when);
  await phone.walk(steps);
}
