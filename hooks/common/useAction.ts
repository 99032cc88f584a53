import { useRef, useState } from 'react';

/** Runs an action one at a time, however often it is tapped, and keeps its latest result. */
export function useAction<Args extends unknown[], Outcome>(
  action: (...args: Args) => Promise<Outcome>,
) {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; outcome?: Outcome }>({ isBusy: false });

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    let outcome: Outcome | undefined;
    try {
      outcome = await action(...args);
    } finally {
      isRunning.current = false;
      setState({ isBusy: false, outcome });
    }
  }

  return { ...state, run, reset: () => setState(({ isBusy }) => ({ isBusy })) };
}
