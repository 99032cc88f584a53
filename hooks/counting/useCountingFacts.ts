import { plural, t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { lostTime } from '@/game/counting/gaps';
import type { AppState } from '@/stores/state';
import type { Ledger } from '@/types/ledger';
import { formatNumber, joinSentences } from '@/utils/format';
import { formatInstant } from '@/utils/formatTime';

import { describeGaps } from './describeGaps';
import { useHealth } from './useHealth';
import { useAppState, useEngine } from '../common/useEngine';

const isAllowed = ({ access }: AppState) => access === 'granted' || access === null;

function whileClosed(state: AppState) {
  const { history, counter } = state.walker.ledger;
  if (!isAllowed(state)) return t`Not until Cairnstep can use the step sensor.`;
  if (history)
    return t`Yes. The phone counts by itself, and Cairnstep catches up in the background or when you open it.`;
  return counter
    ? t`Yes, until the phone restarts. It gives only a total, so those days are estimated. Exact days take an up-to-date Google Play services.`
    : t`No. This phone reports steps only as they are taken.`;
}

function memoryOf({ history }: Ledger) {
  if (!history) return t`It keeps no history that Cairnstep can read.`;
  const [days, count] = [history.days, formatNumber(history.days)];
  return plural(days, {
    one: `${count} day. Cairnstep reads it about every two hours, when the phone allows.`,
    other: `${count} days. Cairnstep reads it about every two hours, when the phone allows.`,
  });
}

function lastReading(state: AppState) {
  const { history, counter, readAt, zone } = state.walker.ledger;
  const at = (counter ?? history ?? { answeredAt: isAllowed(state) ? readAt : null }).answeredAt;
  return at === null ? t`Not yet.` : formatInstant(at, zone);
}

function describePhoneTotal(steps: number) {
  const count = formatNumber(steps);
  return plural(steps, {
    one: `It had ${count} step for today.`,
    other: `It had ${count} steps for today.`,
  });
}

function healthAnswer({ health: memory, zone }: Ledger, health: string) {
  if (!memory?.addedAt) return t`Yes, through ${health}. It has had no steps to add so far.`;
  const time = formatInstant(memory.addedAt, zone);
  return t`Yes, through ${health}. Steps last added: ${time}`;
}

export function useCountingFacts(): { question: string; answer: string }[] {
  const { motion } = useEngine();
  const { isAvailable, isOn, name: health } = useHealth();
  const { readAt, unread, ...answers } = useAppState((state) => ({
    whileClosed: whileClosed(state),
    memory: memoryOf(state.walker.ledger),
    lastReading: lastReading(state),
    health: healthAnswer(state.walker.ledger, health),
    unread: describeGaps(lostTime(state.walker), state.walker.today.date),
    readAt: state.walker.ledger.readAt,
  }));
  const steps = useAppState(({ walker }) => walker.today.steps);
  const [phoneTotal, setPhoneTotal] = useState<number | null>(null);
  useEffect(() => void motion.phoneTotal().then(setPhoneTotal), [motion, readAt, steps]);

  const watch = {
    question: t`Do a watch’s steps count?`,
    answer: isOn ? answers.health : t`No. Switch on ${health} in Settings to count them.`,
  };
  return [
    { question: t`Does it count while the app is closed?`, answer: answers.whileClosed },
    { question: t`How far back does this phone remember?`, answer: answers.memory },
    {
      question: t`When was it last read?`,
      answer: [
        answers.lastReading,
        ...(phoneTotal === null ? [] : [describePhoneTotal(phoneTotal)]),
      ].join('\n'),
    },
    ...(isAvailable ? [watch] : []),
    {
      question: t`Which days could not be read?`,
      answer: unread
        ? joinSentences([unread, t`Those days keep what was already counted.`])
        : t`None.`,
    },
  ];
}
