/**
 * Builds the first argument of every service function.
 * `isPro` is a function, so that a purchase takes effect in transactions that are already queued.
 */
export function createServiceContext({ database, adapters, isPro }) {
  return {
    database,
    isPro,
    deviceType: adapters.device.type,
    createId: adapters.random.createId,
    getNow: adapters.clock.getNow,
  };
}

export function getTimestamp(context) {
  return context.getNow().toISOString();
}
