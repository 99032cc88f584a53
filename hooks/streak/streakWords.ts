import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { minutesToWalk } from '@/game/streak/evening';
import type { PassedOver } from '@/game/streak/passedOver';
import { formatNumber, formatSteps } from '@/utils/format';

/** "120 steps, about 2 minutes" */
export function describeWalkLeft(stepsLeft: number) {
  const steps = formatSteps(stepsLeft);
  const minutes = minutesToWalk(stepsLeft);
  const count = formatNumber(minutes);
  return t({
    message: plural(minutes, {
      one: `${steps}, about ${count} minute`,
      other: `${steps}, about ${count} minutes`,
    }),
    comment: 'What is left of today’s goal. {steps} is a figure with its unit: "120 steps".',
  });
}

export const PASS_OVER_REASONS: Record<PassedOver['reason'], MessageDescriptor> = {
  saved: msg`You used the Streak Saver.`,
  unread: msg`Some hours couldn’t be read, and you may have met the goal in them.`,
  estimated: msg`Your phone gave only a total for a longer time, and you may have met the goal.`,
  travel: msg`You travelled to a time zone three hours or more away.`,
  clock: msg`The phone’s clock may have been three hours or more out.`,
  newPhone: msg`You changed phones, and each counted a part of the day.`,
  earlierRelease: msg`An earlier version of Cairnstep allowed for travel, a wrong clock or an estimate.`,
};
