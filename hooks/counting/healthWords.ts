import { msg, plural, t } from '@lingui/core/macro';

import type { Health } from '@/services/health/Health';
import type { HealthOutcome } from '@/stores/state';
import { formatNumber, joinSentences } from '@/utils/format';
import { translated } from '@/utils/translated';

type Kind = Health['kind'];

export const HEALTH_NAMES: Record<Kind, string> = translated({
  appleHealth: msg({ message: 'Apple Health', comment: 'The name that iOS gives its Health app.' }),
  healthConnect: msg({ message: 'Health Connect', comment: 'The name that Android gives it.' }),
});

/** iOS does not tell an app that it was refused, so no steps may mean just that. */
export const HOW_TO_ALLOW: Record<Kind, string> = translated({
  appleHealth: msg`If it has some, open Settings → Privacy & Security → Health → Cairnstep and switch on Steps.`,
  healthConnect: msg`If you wear a watch, let its app write steps to Health Connect.`,
});

export function describeHealthOutcome(outcome: Exclude<HealthOutcome, 'unsaved'>, kind: Kind) {
  const health = HEALTH_NAMES[kind];
  if (outcome === 'reading') return t`Reading ${health}…`;
  if (outcome === 'refused') return t`Cairnstep is not allowed to read steps in ${health}.`;
  if (outcome === 'needsUpdate') return t`${health} has to be installed or updated first.`;
  if (outcome === 'failed') return t`${health} didn’t answer. Try again.`;
  if (outcome === 0) return t`All the steps in ${health} were counted already.`;
  if (outcome === 'empty')
    return joinSentences([t`${health} had no steps to add.`, HOW_TO_ALLOW[kind]]);
  const count = formatNumber(outcome);
  return plural(outcome, {
    one: `${count} step was added from ${health}.`,
    other: `${count} steps were added from ${health}.`,
  });
}
