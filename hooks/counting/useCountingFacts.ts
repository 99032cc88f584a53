import { useEffect, useState } from 'react';

import { formatCount } from '@/utils/format';
import { formatInstant } from '@/utils/formatTime';

import { describeGaps } from './describeGaps';
import { useAppState, useEngine } from '../common/useEngine';

const WHILE_CLOSED = {
  history:
    'Yes. The phone counts by itself, and Cairnstep catches up in the background or when you open it.',
  counter:
    'Yes, until the phone restarts. It gives only a total, so those days are estimated. Exact days take an up-to-date Google Play services.',
  never: 'No. This phone reports steps only as they are taken.',
};

export function useCountingFacts(): { question: string; answer: string }[] {
  const { motion } = useEngine();
  const { isAllowed, historyDays, hasCounter, readAt, unread, zone } = useAppState(
    ({ access, walker: { ledger, gaps, today } }) => ({
      isAllowed: access === 'granted' || access === null,
      historyDays: ledger.historyDays,
      hasCounter: ledger.counter !== null,
      readAt: ledger.readAt,
      unread: describeGaps(gaps, today.date),
      zone: ledger.zone,
    }),
  );
  const [phoneTotal, setPhoneTotal] = useState<number | null>(null);
  useEffect(() => void motion.phoneTotal().then(setPhoneTotal), [motion, readAt]);

  const hasHistory = historyDays > 0;
  const whileClosed = WHILE_CLOSED[hasHistory ? 'history' : hasCounter ? 'counter' : 'never'];
  return [
    {
      question: 'Does it count while the app is closed?',
      answer: isAllowed ? whileClosed : 'Not until Cairnstep can use the step sensor.',
    },
    {
      question: 'How far back does this phone remember?',
      answer: hasHistory
        ? `${formatCount(historyDays, 'day')}. Cairnstep reads it about every two hours, when the phone allows.`
        : 'It keeps no history that Cairnstep can read.',
    },
    {
      question: 'When was it last read?',
      answer:
        (isAllowed || hasHistory ? `${formatInstant(readAt, zone)}.` : 'Not yet.') +
        (phoneTotal === null ? '' : ` It had ${formatCount(phoneTotal, 'step')} for today.`),
    },
    {
      question: 'Which days could not be read?',
      answer: unread ? `${unread} They keep what was already counted.` : 'None.',
    },
  ];
}
