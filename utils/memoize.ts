/** Remembers every result of a pure function, so it is only for those with few possible arguments. */
export function memoize<Key, Result>(compute: (key: Key) => Result) {
  const results = new Map<Key, Result>();
  return (key: Key): Result => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}
