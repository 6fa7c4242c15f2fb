import { Mutex } from 'async-mutex';

const mutexesByResource = new WeakMap<object, Mutex>();

/** Returns the same mutex on every call with `resource`, a platform adapter. */
export function getResourceMutex(resource: object): Mutex {
  const mutex = mutexesByResource.get(resource) ?? new Mutex();
  mutexesByResource.set(resource, mutex);
  return mutex;
}
