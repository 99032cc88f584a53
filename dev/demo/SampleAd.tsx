import { useEffect, useState } from 'react';
import { create } from 'zustand';

import type { AdResult } from '@/services/adGate';

const SECONDS = 5;

interface Showing {
  finish: (result: AdResult) => void;
}

const useShowing = create<Partial<Showing>>(() => ({}));

export const playSampleAd = () =>
  new Promise<AdResult>((finish) => useShowing.setState({ finish })).finally(() =>
    useShowing.setState({ finish: undefined }),
  );

export const stopSampleAd = () => useShowing.getState().finish?.('skipped');

function Countdown({ finish }: Showing) {
  const [secondsLeft, setSecondsLeft] = useState(SECONDS);
  useEffect(() => {
    const timer = setTimeout(
      () => (secondsLeft > 1 ? setSecondsLeft(secondsLeft - 1) : finish('completed')),
      1000,
    );
    return () => clearTimeout(timer);
  }, [secondsLeft, finish]);

  return (
    <div className="ad">
      <div className="closed">
        <h2>Sample ad</h2>
        <p>Your reward comes in {secondsLeft} s.</p>
        <button onClick={() => finish('skipped')}>Skip</button>
      </div>
    </div>
  );
}

export function SampleAd() {
  const { finish } = useShowing();
  return finish && <Countdown finish={finish} />;
}
