/**
 * Returns a function that runs `job`, never twice at once. Its promise settles with a run that began after the
 * call, and all calls made during one run share the next run.
 */
export function createSerialJob<Result>(job: () => Promise<Result>): () => Promise<Result> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    nextRun = null;
    return job();
  }

  return () => {
    nextRun ??= currentRun.then(startRun, startRun);
    currentRun = nextRun;
    return nextRun;
  };
}
