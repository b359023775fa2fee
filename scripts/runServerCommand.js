/** `npm run server -- COMMAND...` runs COMMAND in server/ with the settings of `npm run dev`. */
const { spawnSync } = require('node:child_process');

const { exitWithMessage, requireServerPackages } = require('./processes');
const { developmentStack, REPOSITORY_ROOT } = require('./stacks');

const commandLine = process.argv.slice(2);
if (commandLine.length === 0) exitWithMessage('Usage: npm run server -- COMMAND [ARGUMENT...]');

requireServerPackages();
const { status } = spawnSync('poetry', ['-C', 'server', 'run', '--', ...commandLine], {
  cwd: REPOSITORY_ROOT,
  env: developmentStack.getEnvironment(),
  stdio: 'inherit',
});
process.exit(status ?? 1);
