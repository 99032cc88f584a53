import { useEffect, useState } from 'react';

import { formatInstant } from '@/utils/formatTime';

import { phone } from './demoPhone';

const readClock = () => formatInstant(phone.clock.now(), phone.clock.zone());

export function PhoneClock() {
  const [time, setTime] = useState(readClock);
  useEffect(() => {
    const timer = setInterval(() => setTime(readClock), 300);
    return () => clearInterval(timer);
  }, []);
  return <time>{time}</time>;
}
