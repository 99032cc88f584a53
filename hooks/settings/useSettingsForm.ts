import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Units, WalkSettings } from '@/types/walker';
import { unitSymbol } from '@/utils/typing/quantity';

import {
  differsFrom,
  draftOf,
  firstBadField,
  switchUnits,
  typeInto,
  type SettingName,
} from './settingsDraft';

export function useSettingsForm(saved: WalkSettings) {
  const [draft, setDraft] = useState(() => draftOf(saved));
  /** Half a number is not yet a mistake, so the field being typed in shows no error. */
  const [typingIn, setTypingIn] = useState<SettingName | null>(null);
  const [refused, setRefused] = useState<{ name?: SettingName; count: number }>({ count: 0 });

  const [basis, setBasis] = useState(draft);
  if (differsFrom(basis, saved)) {
    setBasis(draftOf(saved));
    setDraft(draftOf(saved));
  }

  const { units } = draft.values;
  return {
    units,
    isDirty: differsFrom(draft, saved),
    setUnits: (next: Units) => setDraft(switchUnits(draft, next)),

    field: (name: SettingName) => ({
      value: draft.texts[name],
      unit: unitSymbol(name, units),
      error: typingIn === name ? undefined : draft.problems[name],
      refusals: refused.name === name ? refused.count : 0,
      onBlur: () => setTypingIn(null),
      onChangeText(text: string) {
        setTypingIn(name);
        setDraft((current) => typeInto(current, name, text));
      },
    }),

    /** The settings to save, or null with the errors showing. */
    submit(): WalkSettings | null {
      setTypingIn(null);
      Keyboard.dismiss();
      const name = firstBadField(draft);
      setRefused({ name, count: refused.count + 1 });
      return name ? null : draft.values;
    },
  };
}

export type SettingsForm = ReturnType<typeof useSettingsForm>;
