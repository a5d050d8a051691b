/** Caches one promise per key. A rejected promise is evicted, so the next call retries. */
export function memoizeAsync<Key, Value>(
  load: (key: Key) => Promise<Value>,
): (key: Key) => Promise<Value> {
  const promises = new Map<Key, Promise<Value>>();
  return (key) => {
    let promise = promises.get(key);
    if (!promise) {
      promise = load(key);
      promises.set(key, promise);
      promise.catch(() => promises.delete(key));
    }
    return promise;
  };
}

/** `memoizeAsync` for a function without parameters. */
export function loadOnce<Value>(load: () => Promise<Value>): () => Promise<Value> {
  const loadCached = memoizeAsync<null, Value>(() => load());
  return () => loadCached(null);
}
