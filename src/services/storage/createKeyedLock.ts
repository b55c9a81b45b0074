import { Mutex } from "async-mutex";

type KeyedLock = <T>(key: string, operation: () => Promise<T>) => Promise<T>;

/** Runs the operations of one key in turn, and those of different keys together. */
export function createKeyedLock(): KeyedLock {
  const locks = new Map<string, Mutex>();
  return (key, operation) => {
    const lock = locks.get(key) ?? new Mutex();
    locks.set(key, lock);
    return lock.runExclusive(operation);
  };
}
