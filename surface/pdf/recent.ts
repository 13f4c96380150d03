/** Keeps the values of the few keys that were asked for last. */
export function recent<Key, Value>(limit: number, create: (key: Key) => Value): (key: Key) => Value {
  const kept = new Map<Key, Value>();
  return (key) => {
    const value = kept.get(key) ?? create(key);
    kept.delete(key);
    kept.set(key, value);
    for (const oldest of [...kept.keys()].slice(0, -limit)) kept.delete(oldest);
    return value;
  };
}
