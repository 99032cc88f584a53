import * as localization from 'expo-localization';

import { BADGES } from '@/config/badges';
import { formatDistance, formatTargetDistance } from '@/utils/format';
import { formatInstant, formatTime } from '@/utils/formatTime';

afterEach(() => jest.restoreAllMocks());

test.each([
  [60_150, 'imperial', '26.1 mi'],
  [60_279, 'imperial', '26.2 mi'],
  [14_220, 'metric', '9.9 km'],
  [14_286, 'metric', '10.0 km'],
  [2500, 'metric', '1.8 km'],
])('%i steps of 70 cm read in %s as %s', (steps, units, shown) => {
  expect(formatDistance(steps * 70, units)).toBe(shown);
});

test.each(['metric', 'imperial'])('in %s, a target reads as reached only once it is', (units) => {
  for (const { target } of BADGES.filter(({ category }) => category === 'distance')) {
    const shownTarget = parseFloat(formatTargetDistance(target, units).replace(',', ''));
    const shown = (cm) => parseFloat(formatDistance(cm, units).replace(',', ''));
    expect(shown(target - 1)).toBeLessThan(shownTarget);
    expect(shown(target)).toBeGreaterThanOrEqual(shownTarget);
  }
});

test.each([
  [true, /^18:00$/, /00:05$/],
  [false, /^6:00\sPM$/, /12:05\sAM$/],
  [null, /^6:00\sPM$/, /12:05\sAM$/],
])('an en-US phone whose 24-hour setting is %s', (uses24hourClock, evening, night) => {
  jest.spyOn(localization, 'getCalendars').mockReturnValue([{ uses24hourClock }]);
  expect(formatTime('18:00')).toMatch(evening);
  expect(formatInstant(Date.parse('2027-01-07T00:05Z'), 'UTC')).toMatch(night);
});
