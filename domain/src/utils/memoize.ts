import { LRUCache } from 'lru-cache';

/** Caches the `maxEntryCount` most recently used results of a pure function. */
export function memoizeFunction<
  Arguments extends (string | number)[],
  Result extends {},
>(
  maxEntryCount: number,
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const cache = new LRUCache<string, Result>({ max: maxEntryCount });
  return (...args) => {
    const key = args.join();
    const result = cache.get(key) ?? computeResult(...args);
    cache.set(key, result);
    return result;
  };
}
