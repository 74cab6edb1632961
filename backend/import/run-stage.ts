const PROGRESS_INTERVAL_MS = 30_000;

/** Prints the stage's title, then its elapsed time at intervals and at its end. */
export async function runStage<Result>(
  title: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const startTime = performance.now();
  const printStatus = (status: string): void =>
    console.log(`  ${status} after ${((performance.now() - startTime) / 1000).toFixed(1)} s`);

  console.log(title);
  const timer = setInterval(() => printStatus('still running'), PROGRESS_INTERVAL_MS);
  const result = await action().finally(() => clearInterval(timer));
  printStatus('done');
  return result;
}
