import { DEFAULT_PREFERENCES, DEFAULT_SETTINGS } from '@/config/settings';

import { soundFields, type Collection } from './collection';
import { profileSchema } from './schemas';

export const profileCollection: Collection = {
  name: 'profile',
  holds: ['profile'],
  encode: (walker) => walker.profile,
  decode(data) {
    const { fields, damaged } = soundFields(profileSchema.entries, data);
    const { id, createdAt, units = 'metric', ...rest } = fields;
    if (id === undefined || createdAt === undefined) return { parts: {}, damaged };
    const defaults = {
      ...DEFAULT_SETTINGS,
      ...DEFAULT_PREFERENCES,
    };
    return { parts: { profile: { id, createdAt, units, ...defaults, ...rest } }, damaged };
  },
};
