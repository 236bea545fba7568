const queueTails = new WeakMap();

/** Runs `task` once every earlier task for the same `resource` object has settled. */
export function runExclusiveTask(resource, task) {
  const result = (queueTails.get(resource) ?? Promise.resolve()).then(task);
  queueTails.set(
    resource,
    result.catch(() => {}),
  );
  return result;
}
