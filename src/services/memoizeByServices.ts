import type { Services } from './Services';

/**
 * Returns a getter that creates one instance per Services object. The instance outlives React,
 * which Android can unmount during a take, and each test gets its own.
 */
export function memoizeByServices<Instance>(
  createInstance: (services: Services) => Instance,
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>();
  return (services) => {
    if (!instances.has(services)) instances.set(services, createInstance(services));
    return instances.get(services)!;
  };
}
