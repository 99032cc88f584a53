/** Remembers a pure function's latest result, for as long as its arguments stay the same. */
export function memoizeLast<Args extends unknown[], Result>(compute: (...args: Args) => Result) {
  let last: { args: Args; result: Result } | undefined;
  return (...args: Args): Result => {
    if (!last?.args.every((value, index) => value === args[index])) {
      last = { args, result: compute(...args) };
    }
    return last.result;
  };
}
