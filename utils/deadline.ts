/** Rejects when `work` takes too long or `signal` aborts, and leaves no timer behind. */
export function withDeadline<T>(work: Promise<T>, limitMs: number, signal: AbortSignal) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(giveUp, limitMs);
    function release() {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
    }
    function giveUp() {
      release();
      reject(new Error('The phone did not answer in time'));
    }
    signal.addEventListener('abort', giveUp);
    if (signal.aborted) giveUp();
    work.then(resolve, reject).finally(release);
  });
}
