export type Result<Value, Problem = string> =
  { ok: true; value: Value } | { ok: false; problem: Problem };

export const succeed = <Value>(value: Value) => ({ ok: true, value }) as const;
export const fail = <const Problem>(problem: Problem) => ({ ok: false, problem }) as const;

/** Whether the work finished without an error. */
export const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );
