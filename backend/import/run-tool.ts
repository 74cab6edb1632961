import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const MAX_OUTPUT_LENGTH = 2000;

/** Resolves to the end of the tool's output, and rejects with it if the tool fails. */
export async function runTool(
  command: string,
  args: string[],
  variables: NodeJS.ProcessEnv = {},
): Promise<string> {
  const toolName = path.basename(command);
  const child = spawn(command, args, { env: { ...process.env, ...variables } });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.prependListener('exit', killChild);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output = (output + text).slice(-MAX_OUTPUT_LENGTH);
    });
  }

  await once(child, 'close')
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT'
        ? new Error(`${toolName} is not installed or not on PATH`)
        : error;
    })
    .finally(() => process.off('exit', killChild));
  if (child.exitCode !== 0) {
    throw new Error(
      `${toolName} exited with ${child.signalCode ?? child.exitCode}: ${output.trim()}`,
    );
  }
  return output.trim();
}
