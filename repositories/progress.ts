import { NEW_PROGRESS } from '@/game/walker';

import { soundFields, type Collection } from './collection';
import { progressSchema } from './schemas';

export const progressCollection: Collection = {
  name: 'progress',
  holds: ['progress'],
  encode: (walker) => walker.progress,
  decode(data) {
    const { fields, damaged } = soundFields(progressSchema.entries, data);
    const parts = fields.celebratedLevel ? { progress: { ...NEW_PROGRESS, ...fields } } : {};
    return { parts, damaged };
  },
};
