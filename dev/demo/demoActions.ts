import { flushSync } from 'react-dom';
import { create } from 'zustand';

import { RANKS } from '@/config/ranks';
import { xpOfStar } from '@/game/climb/levels';
import { lastStarOf } from '@/game/sky/constellations';
import { skyAt } from '@/game/sky/nightSky';
import { HOUR, dateAt, instantOf, shiftDate } from '@/game/time/calendar';
import { KEY_PREFIX } from '@/repositories/collection';
import { storedValuesOf } from '@/repositories/collections';
import { deviceStorage } from '@/services/storage';
import { createEngine, type Engine } from '@/stores/engine';
import { NEW_PHONE, type PhoneState } from '@/test/standins/phoneState';

import { stopSampleAd } from './SampleAd';
import { controls, phone, phoneState, returnToForeground, startsClosed } from './demoPhone';
import { widget } from './widgets/shown';
import { sampleWalker } from '../samples/sampleWalker';

const MS_PER_STEP = 550;

/** The engine is null while the app is closed. */
export const useRunningApp = create<{ engine: Engine | null }>(() => ({
  engine: startsClosed ? null : createEngine(phone),
}));

export function closeApp() {
  stopSampleAd();
  useRunningApp.setState({ engine: null });
}

export const openApp = () => useRunningApp.setState({ engine: createEngine(phone) });

/** As a tap on a widget does. */
export function openHome() {
  flushSync(closeApp);
  history.replaceState(null, '', '/');
  openApp();
}

/** As on a phone, a wake uses the running app's engine if there is one. */
export async function wake() {
  await (useRunningApp.getState().engine ?? createEngine(phone)).wake();
}

export function restart() {
  closeApp();
  controls.restart();
}

Object.assign(window, { phone: { ...controls, wake, restart, widget } });

const moveClock = (by: number) =>
  phoneState.setState(({ clockOffset }) => ({ clockOffset: clockOffset + by }));

function untilTime(time: string, daysAhead: number) {
  const [now, zone] = [phone.clock.now(), phone.clock.zone()];
  return instantOf(shiftDate(dateAt(now, zone), daysAhead), time, zone) - now;
}

export function skip(duration: number) {
  moveClock(duration);
  returnToForeground();
}

export const skipToTomorrow = () => skip(untilTime('08:00', 1));

/** The clock moves on by as long as the walk would take, or two hours at most. */
function takeTimeFor(steps: number) {
  const from = phone.clock.now();
  const to = from + Math.min(steps * MS_PER_STEP, 2 * HOUR);
  moveClock(to - from);
  return [new Date(from).toISOString(), new Date(to).toISOString()] as const;
}

export type Carried = 'phone' | 'watch' | 'both';

export function addSteps(steps: number, carried: Carried = 'phone') {
  const time = takeTimeFor(steps);
  if (carried !== 'watch') controls.walk(steps, ...time);
  if (carried !== 'phone') controls.addToHealth('Watch', steps, ...time);
}

/** Past the last level, to the next constellation. */
export function walkToNextLevel({ store }: Engine) {
  const { level, stars, lifetime } = store.getState().game;
  const xp = RANKS[level]?.xpRequired ?? xpOfStar(lastStarOf(skyAt(stars).constellation));
  addSteps(Math.max(1, xp - lifetime.totalXp));
}

/** Swaps in a new phone, with a walker of so many days on it, or with none. */
export async function loadWalker(days: number | null, model: PhoneState['model'] = 'iphone') {
  closeApp();
  await new Promise(requestAnimationFrame);
  await deviceStorage.remove(
    (await deviceStorage.keys()).filter((key) => key.startsWith(KEY_PREFIX)),
  );
  phoneState.setState({ ...NEW_PHONE, model });
  if (days !== null) {
    moveClock(untilTime('15:00', 0));
    const { walker, walks } = sampleWalker(days, {
      now: phone.clock.now(),
      zone: phone.clock.zone(),
    });
    phoneState.setState({ walks });
    for (const [key, value] of storedValuesOf(walker)) await deviceStorage.set(key, value);
  }
  openApp();
}
