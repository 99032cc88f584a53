import { sameSettings, settingsOf } from '@/game/days/day';
import type { DaySettings } from '@/types/day';
import type { Units, WalkSettings } from '@/types/walker';
import { readQuantity, showQuantity } from '@/utils/typing/quantity';

export type SettingName = keyof DaySettings;
const NAMES: SettingName[] = ['dailyGoal', 'strideCm', 'weightKg'];

/** The settings form. Values are kept apart from their text, so that showing never rounds them. */
export interface SettingsDraft {
  /** The last good value of each field. */
  values: WalkSettings;
  texts: Record<SettingName, string>;
  problems: Partial<Record<SettingName, string>>;
}

export function draftOf(settings: WalkSettings): SettingsDraft {
  const show = (name: SettingName) => showQuantity(name, settings[name], settings.units);
  return {
    values: { ...settingsOf(settings), units: settings.units },
    texts: { dailyGoal: show('dailyGoal'), strideCm: show('strideCm'), weightKg: show('weightKg') },
    problems: {},
  };
}

export function typeInto(draft: SettingsDraft, name: SettingName, text: string): SettingsDraft {
  const read = readQuantity(name, text, draft.values.units);
  return {
    values: read.ok ? { ...draft.values, [name]: read.value } : draft.values,
    texts: { ...draft.texts, [name]: text },
    problems: { ...draft.problems, [name]: read.ok ? undefined : read.problem },
  };
}

/** Good fields are converted. A bad one keeps its text, which may well be meant in the new unit. */
export const switchUnits = (draft: SettingsDraft, units: Units): SettingsDraft =>
  NAMES.filter((name) => draft.problems[name]).reduce(
    (next, name) => typeInto(next, name, draft.texts[name]),
    draftOf({ ...draft.values, units }),
  );

export const firstBadField = (draft: SettingsDraft) => NAMES.find((name) => draft.problems[name]);

export const differsFrom = (draft: SettingsDraft, saved: WalkSettings) =>
  firstBadField(draft) !== undefined ||
  draft.values.units !== saved.units ||
  !sameSettings(draft.values, saved);
