import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

// Half of the cores stay free for requests.
const limitConcurrency = pLimit(Math.ceil(availableParallelism() / 2));

/**
 * Runs a script that calls `handleParentMessage`, in a process of its own. Its CPU time blocks no request,
 * its memory is returned when it exits, and a crash on a malformed file leaves the server running.
 */
export function runInChildProcess<Output>(scriptUrl: URL, input: object, timeoutMs: number): Promise<Output> {
  return limitConcurrency(
    () =>
      new Promise<Output>((resolve, reject) => {
        const child = fork(scriptUrl, { execArgv: [], env: {}, timeout: timeoutMs, killSignal: 'SIGKILL' });
        child.once('message', (output) => resolve(output as Output));
        child.once('error', reject);
        child.once('close', (code, signal) => reject(new Error(`${scriptUrl} exited with ${signal ?? code}`)));
        child.send(input);
      }),
  );
}

/** The child's side of `runInChildProcess`. Input and output travel as JSON. */
export function handleParentMessage<Input>(handleInput: (input: Input) => Promise<object>): void {
  process.once('message', async (input) => {
    process.send?.(await handleInput(input as Input), () => process.exit(0));
  });
}
