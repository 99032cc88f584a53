import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { DEFAULT_SETTINGS } from './settings';

const preset = (name: MessageDescriptor, steps: number) => ({
  get name() {
    return t(name);
  },
  steps,
});

export const GOAL_PRESETS = [
  preset(msg({ message: 'Gentle', context: 'size of a daily goal' }), 3000),
  preset(msg({ message: 'Steady', context: 'size of a daily goal' }), 5000),
  preset(msg({ message: 'Brisk', context: 'size of a daily goal' }), DEFAULT_SETTINGS.dailyGoal),
  preset(msg({ message: 'Hardy', context: 'size of a daily goal' }), 12_000),
];
