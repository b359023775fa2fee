import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { developmentStack, e2eStack, REPOSITORY_ROOT } from '../../scripts/stacks';

/** `E2E_STACK=development` tests the running `npm run dev` in place of a stack of their own. */
export const usesDevelopmentStack = process.env.E2E_STACK === 'development';
export const stack = usesDevelopmentStack ? developmentStack : e2eStack;

/** Runs a program in the server's environment and resolves with its standard output. */
export async function runServerCommand(...commandLine: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('poetry', ['-C', 'server', 'run', ...commandLine], {
    cwd: REPOSITORY_ROOT,
    env: stack.getEnvironment(),
  });
  return stdout;
}

/** Builds a starting state of `server/dev/scenarios`, and resolves with its output. */
export function runScenario(name: string, ...options: string[]): Promise<string> {
  return runServerCommand('python', '-m', 'dev.scenarios', name, ...options);
}
