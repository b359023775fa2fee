const { spawnSync } = require('node:child_process');
const net = require('node:net');

const { concurrently } = require('concurrently');

const { REPOSITORY_ROOT } = require('./stacks');

function exitWithMessage(message) {
  console.error(`\n${message}\n`);
  process.exit(1);
}

function requireServerPackages() {
  const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import fastapi'], {
    cwd: REPOSITORY_ROOT,
  });
  if (result.error) {
    exitWithMessage('Poetry is not on PATH. Install Poetry 2, for example: pipx install poetry');
  }
  if (result.status !== 0) {
    exitWithMessage("The server's packages are not installed. Run: poetry -C server install");
  }
}

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function requireFreePorts(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}

/** Runs `command` to its end, and exits with its status if it fails. Returns captured output. */
function runCommand(command, env, { isOutputCaptured = false } = {}) {
  const { status, stdout } = spawnSync(command, {
    cwd: REPOSITORY_ROOT,
    env,
    shell: true,
    encoding: 'utf8',
    stdio: ['ignore', isOutputCaptured ? 'pipe' : 'inherit', 'inherit'],
  });
  if (status !== 0) exitWithMessage(`${stdout ?? ''}Failed: ${command}`);
  return stdout;
}

/** Runs the commands side by side. Ctrl-C, or the failure of one of them, stops them all. */
function startProcesses(commandsByName, env) {
  const { result } = concurrently(
    Object.entries(commandsByName).map(([name, command]) => ({ name, command, env })),
    { cwd: REPOSITORY_ROOT, killOthersOn: ['failure'], prefixColors: ['auto'], padPrefix: true },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

/** Resolves once each of `urls` answers with a success status. */
async function waitForUrls(urls) {
  for (const url of urls) {
    while (!(await fetch(url).catch(() => null))?.ok) {
      await new Promise((resolve) => setTimeout(resolve, 500));
    }
  }
}

module.exports = {
  exitWithMessage,
  requireFreePorts,
  requireServerPackages,
  runCommand,
  startProcesses,
  waitForUrls,
};
