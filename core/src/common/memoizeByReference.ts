/** Caches the result for each argument object, for as long as that object is reachable. */
export function memoizeByReference<Key extends object, Result>(
  calculateResult: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();

  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = calculateResult(key);
      results.set(key, result);
    }
    return result;
  };
}
