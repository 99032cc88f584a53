/** Never runs `work` twice at once. All the calls that come during one run share the next. */
export function oneAtATime<Outcome>(work: () => Promise<Outcome>) {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Outcome> | undefined;

  function begin() {
    waiting = undefined;
    return work();
  }

  return () => {
    latest = waiting ??= latest.then(begin, begin);
    return waiting;
  };
}
