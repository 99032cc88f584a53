import { DEFAULT_SETTINGS } from './settings';

export const GOAL_PRESETS = [
  { name: 'Gentle', steps: 3000 },
  { name: 'Steady', steps: 5000 },
  { name: 'Brisk', steps: DEFAULT_SETTINGS.dailyGoal },
  { name: 'Hardy', steps: 12_000 },
];
