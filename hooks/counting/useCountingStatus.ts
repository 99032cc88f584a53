import { useEffect, useState } from 'react';

import { countingProblemOf, type CountingProblem } from '@/stores/motion';
import { formatCount, formatDateRange, formatInstant } from '@/utils/format';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

const ADVICE: Record<CountingProblem, { title: string; text: string; action?: string }> = {
  askable: {
    title: 'Steps aren’t being counted',
    text: 'Cairnstep needs motion access to count them.',
    action: 'Allow motion access',
  },
  denied: {
    title: 'Steps aren’t being counted',
    text: 'Switch on motion access for Cairnstep.',
    action: 'Open settings',
  },
  unavailable: {
    title: 'No step sensor found',
    text: 'If this phone has one, switch on fitness tracking.',
    action: 'Open settings',
  },
  failed: {
    title: 'Your latest steps are late',
    text: 'The phone didn’t answer. It keeps them meanwhile.',
    action: 'Read again',
  },
  openOnly: {
    title: 'Counting only while open',
    text: 'This phone keeps no step history, so leave Cairnstep running as you walk.',
  },
};

/** What is wrong with counting, if anything, and the one thing to do about it. */
export function useCountingAdvice() {
  const { motion, openSettings } = useEngine();
  const problem = useAppState(countingProblemOf);
  const fix = useAction(async () => {
    if (problem === 'askable') return motion.allow();
    return problem === 'failed' ? motion.readAgain() : openSettings();
  });
  return problem && { ...ADVICE[problem], fix: fix.run, settingsFailed: fix.outcome === false };
}

export function useCountingFacts(): { question: string; answer: string }[] {
  const { motion } = useEngine();
  const { isAllowed, historyDays, readAt, unread, today, zone } = useAppState(
    ({ access, walker, time }) => ({
      isAllowed: access === 'granted' || access === null,
      historyDays: walker.ledger.historyDays,
      readAt: walker.ledger.readAt,
      unread: walker.progress.unread,
      today: walker.today.date,
      zone: time.zone,
    }),
  );
  const [phoneTotal, setPhoneTotal] = useState<number | null>(null);
  useEffect(() => void motion.phoneTotal().then(setPhoneTotal), [motion, readAt]);

  const hasHistory = historyDays > 0;
  const whileClosed = hasHistory
    ? 'Yes. The phone counts by itself, and Cairnstep catches up when you open it.'
    : 'No. On Android that takes an up-to-date Google Play services.';
  const memory = hasHistory
    ? `${formatCount(historyDays, 'day')}. Open Cairnstep at least every ${historyDays - 1} days and no step is lost.`
    : 'It keeps no history that Cairnstep can read.';
  const unreadDays = unread.map((range) => formatDateRange(range, today)).join(', ');

  return [
    {
      question: 'Does it count while the app is closed?',
      answer: isAllowed ? whileClosed : 'Not until Cairnstep can use the step sensor.',
    },
    { question: 'How far back does this phone remember?', answer: memory },
    {
      question: 'When was it last read?',
      answer:
        (isAllowed || hasHistory ? `${formatInstant(readAt, zone)}.` : 'Not yet.') +
        (phoneTotal === null ? '' : ` It had ${formatCount(phoneTotal, 'step')} for today.`),
    },
    {
      question: 'Which days could not be read?',
      answer: unreadDays
        ? `${unreadDays}. The phone had forgotten all or part of them. They keep what was already counted.`
        : 'None.',
    },
  ];
}
