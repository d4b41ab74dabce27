/**
 * Wraps an async task so that one run for each key is active at a time. Calls that arrive during
 * a run share one further run, which starts after it.
 */
export function coalesceCalls(runTask) {
  const runsByKey = new Map();
  return function requestRun(key) {
    const run = runsByKey.get(key);
    if (run) {
      const runAgain = () => requestRun(key);
      run.nextPromise ??= run.promise.then(runAgain, runAgain);
      return run.nextPromise;
    }
    const promise = runTask(key).finally(() => runsByKey.delete(key));
    runsByKey.set(key, { promise });
    return promise;
  };
}
