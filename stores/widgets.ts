import { widgetFactsOf } from '@/game/widget/widgetFacts';
import type { Phone } from '@/services/phone';
import type { WidgetNotice } from '@/types/widget';
import { oneAtATime } from '@/utils/oneAtATime';
import { succeeds } from '@/utils/result';

import type { Records } from './records';
import type { AppState } from './state';

function noticeOf({ phase, readProblem, access, walker }: AppState): WidgetNotice | null {
  if (readProblem) return 'storageUnread';
  if (phase !== 'walking') return 'notSetUp';
  if (access === 'unavailable') return 'noSensor';
  return (access ? access !== 'granted' : walker.ledger.lostAccess) ? 'noAccess' : null;
}

const isAnotherDay = (a: AppState, b: AppState) =>
  a.phase !== b.phase || a.walker.today.date !== b.walker.today.date;

/** A live step changes none of these. */
const hasNewFacts = (a: AppState, b: AppState) =>
  isAnotherDay(a, b) ||
  a.reading !== b.reading ||
  a.access !== b.access ||
  a.walker.ledger.readAt !== b.walker.ledger.readAt ||
  a.walker.profile !== b.walker.profile ||
  a.game.streak !== b.game.streak;

function isUpdateDue(state: AppState, before: AppState) {
  if (state.phase === 'loading') return false;
  // A wake updates when it is over, but yesterday must go even if the phone never answers.
  if (!state.inForeground) {
    return before.inForeground || (before.phase !== 'loading' && isAnotherDay(state, before));
  }
  const awaitsSync = state.reading === 'pending' && !noticeOf(state);
  return !awaitsSync && (!before.inForeground || hasNewFacts(state, before));
}

/** Keeps the phone's widgets up to date. */
export function createWidgets({ widgets }: Phone, { store, time }: Records) {
  async function show() {
    const state = store.getState();
    if (state.phase === 'loading') return;
    await widgets?.show(noticeOf(state) ?? widgetFactsOf(state.walker, state.game), time());
  }

  // Whatever fails is tried again at the next sync.
  const update = oneAtATime(() => succeeds(show()));

  store.subscribe((state, before) => {
    if (isUpdateDue(state, before)) void update();
  });

  return {
    update,
    areBuiltIn: !!widgets,
    canOffer: () => !!widgets?.offer,
    /** Resolves to false where the walker has to add one by hand. */
    offer: async () => !!(await widgets?.offer?.().catch(() => false)),
  };
}
