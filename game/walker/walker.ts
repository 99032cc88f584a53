import { DEFAULT_PREFERENCES } from '@/config/settings';
import type { LocalTime } from '@/types/time';
import {
  CHOICES,
  type Profile,
  type Progress,
  type WalkSettings,
  type Walker,
} from '@/types/walker';

import { newLedger, newTimeline } from '../counting/ledger';
import { blankDay, withSettings } from '../days/day';
import { NO_NEWS } from '../news/news';
import { dateAt } from '../time/calendar';

export const NEW_PROGRESS: Progress = {
  ...NO_NEWS,
  lastSaverUsedDate: null,
  saverDismissedOn: null,
  boosts: [],
  winningDays: {},
  earlierStepsAnswer: null,
  isHealthNewsDue: false,
  wereRestartsExplained: false,
  ownChoices: [],
  choicesSavedAt: null,
  lastBackupAt: null,
  wasBackupMentioned: false,
  hasUnseenRepair: false,
  honouredRunEnd: null,
  wereRemindersOffered: false,
  lastReminderAt: null,
  plannedReminders: [],
};

export function newWalker(id: string, settings: WalkSettings, { now, zone }: LocalTime): Walker {
  const date = dateAt(now, zone);
  return {
    profile: {
      id,
      ...settings,
      ...DEFAULT_PREFERENCES,
      createdAt: new Date(now).toISOString(),
    },
    pastDays: [],
    today: blankDay(date, settings),
    laterDays: [],
    diary: { batches: [], removedAt: 0 },
    timeline: newTimeline({ now, zone }),
    ledger: newLedger({ now, zone }),
    lastVisit: { at: now, date, steps: 0, totalXp: 0 },
    progress: NEW_PROGRESS,
    completions: {},
    badges: {},
    duels: [],
  };
}

export const withProgress = (walker: Walker, changes: Partial<Progress>): Walker => ({
  ...walker,
  progress: { ...walker.progress, ...changes },
});

/** Also notes each choice that it changes as this phone's own. */
export function withProfile(walker: Walker, changes: Partial<Profile>): Walker {
  const changed = { ...walker, profile: { ...walker.profile, ...changes } };
  const held = walker.progress.ownChoices;
  const added = CHOICES.filter(
    (name) => changed.profile[name] !== walker.profile[name] && !held.includes(name),
  );
  return added.length > 0 ? withProgress(changed, { ownChoices: [...held, ...added] }) : changed;
}

/** Applies from the open day onward. Closed days keep their own. */
export const changeSettings = (walker: Walker, settings: WalkSettings): Walker => ({
  ...withProfile(walker, settings),
  today: withSettings(walker.today, settings),
});
