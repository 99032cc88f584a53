import { shiftDate } from '@/game/time/calendar';

/** From today on, walks each day's steps with the app closed and opens it the next morning. */
export async function walkDaily(phone, days) {
  for (const steps of days) {
    const { date } = phone.today;
    phone.walkDays({ [date]: steps });
    await phone.relaunch(`${shiftDate(date, 1)} 08:00`);
  }
  return phone;
}
