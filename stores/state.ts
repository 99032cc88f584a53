import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AwaySummary } from '@/game/news/absence';
import { gameStateOf, type GameState } from '@/game/walker/gameState';
import type { ReadProblem } from '@/repositories/reader';
import type { AdResult } from '@/services/adGate';
import type { HealthAccess } from '@/services/health/Health';
import type { NotificationAccess } from '@/services/reminders/Notifier';
import type { EarlierSteps } from '@/types/diary';
import type { MotionAccess } from '@/types/ledger';
import type { LocalTime } from '@/types/time';
import type { Visit, Walker } from '@/types/walker';

import { freshCelebrationState, type CelebrationState } from './celebrationState';

export type StorageProblem = ReadProblem | 'unsaved' | 'repaired';

/** The steps that it added, or why it is not on or gave none. */
export type HealthOutcome =
  number | 'reading' | 'empty' | 'refused' | 'needsUpdate' | 'failed' | 'unsaved';

export type RewardOutcome = AdResult | 'unsaved';

export interface AdRequest {
  reward: 'boost' | 'saver';
  outcome: RewardOutcome | 'waiting';
}

export interface AppState extends CelebrationState {
  phase: 'loading' | 'onboarding' | 'walking';
  /** A blank one, never saved, until the phase is "walking". */
  walker: Walker;
  game: GameState;
  /** The clock as screens show it. It moves about once a minute. */
  time: LocalTime;
  /** While this is set the app runs on defaults, in memory only. */
  readProblem: ReadProblem | null;
  writeFailed: boolean;
  wasRepaired: boolean;
  /** Null until the phone has answered. */
  access: MotionAccess | null;
  healthAccess: HealthAccess | null;
  /** How switching Health on went, until the walker has seen it. */
  healthOutcome: HealthOutcome | null;
  earlier: EarlierSteps | null;
  /** How the phone has answered since the app last came on screen or woke. */
  reading: 'pending' | 'good' | 'failed';
  /** Taken as the app comes on screen, before it catches up. */
  lastVisit: Visit;
  away: AwaySummary | null;
  adsOnline: boolean;
  lastAd: AdRequest | null;
  notifications: NotificationAccess | null;
  remindersFailed: boolean;
  inForeground: boolean;
  /** How many forms, sheets and ads are keeping celebrations waiting. */
  holds: number;
}

export type AppStore = StoreApi<AppState>;

export const freshState = (phase: AppState['phase'], walker: Walker, time: LocalTime) =>
  ({
    phase,
    walker,
    game: gameStateOf(walker),
    time,
    readProblem: null,
    writeFailed: false,
    wasRepaired: false,
    access: null,
    healthOutcome: null,
    earlier: null,
    reading: 'pending',
    lastVisit: walker.lastVisit,
    away: null,
    ...freshCelebrationState(time),
  }) satisfies Partial<AppState>;

export const createAppStore = (blank: Walker, time: LocalTime): AppStore =>
  createStore<AppState>(() => ({
    ...freshState('loading', blank, time),
    adsOnline: false,
    lastAd: null,
    notifications: null,
    remindersFailed: false,
    healthAccess: null,
    inForeground: false,
    holds: 0,
  }));

export const isStorageFailing = (state: AppState) =>
  state.readProblem !== null || state.writeFailed;

export function storageProblemOf(state: AppState): StorageProblem | null {
  if (state.readProblem) return state.readProblem;
  if (state.writeFailed) return 'unsaved';
  return state.wasRepaired ? 'repaired' : null;
}
