/** Loads a value once, and keeps the last `limit` that were loaded. */
export function remembered<Key, Value>(
  cache: Map<Key, Promise<Value>>,
  key: Key,
  load: () => Promise<Value>,
  limit = Infinity,
): Promise<Value> {
  const known = cache.get(key);
  if (known) return known;
  const value = load();
  cache.set(key, value);
  if (cache.size > limit) cache.delete(cache.keys().next().value as Key);
  // The caller hears of a failure, and the next one tries again.
  value.catch(() => cache.delete(key));
  return value;
}
