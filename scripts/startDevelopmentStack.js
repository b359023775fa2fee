/** `npm run dev`. `npm run dev -- --reset` first deletes the database and its media. */
const os = require('node:os');

const {
  requireFreePorts,
  requireServerPackages,
  runCommand,
  startProcesses,
  waitForUrls,
} = require('./processes');
const { developmentStack: stack } = require('./stacks');

const METRO_PORT = 8081;

/** `LAN_ADDRESS` selects the address on a computer that has several. */
function getLanAddress() {
  const candidates = Object.values(os.networkInterfaces()).flat();
  const lanInterface = candidates.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS || lanInterface?.address || 'localhost';
}

/** Metro compiles on the first request, during which a browser would show a blank page. */
async function compilePreview() {
  console.log('Compiling the preview. The first time takes a minute or two ...');
  const page = await (await fetch(stack.previewUrl)).text();
  const [, bundlePath] = page.match(/<script src="([^"]+)"/);
  // Metro prints the error of a failed compilation, and tries again on the next request.
  await fetch(stack.previewUrl + bundlePath, { method: 'HEAD' }).catch(() => {});
}

async function startDevelopmentStack() {
  const { api, worker, scheduler, inbox, prepare, guestPage } = stack.commands;
  const lanAddress = getLanAddress();
  const lanApiUrl = `http://${lanAddress}:${stack.ports.api}`;
  const env = {
    ...stack.getEnvironment(),
    API_URL: lanApiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  };

  requireServerPackages();
  await requireFreePorts({ ...stack.ports, metro: METRO_PORT });
  const prepareCommand = process.argv.includes('--reset') ? `${prepare} --reset` : prepare;
  console.log('Preparing the database ...');
  const prepareOutput = runCommand(prepareCommand, env, { isOutputCaptured: true });
  const testLogins = prepareOutput.trim().split('\n').at(-1);

  startProcesses(
    {
      api: `${api} --host 0.0.0.0 --reload --reload-dir treeward`,
      worker,
      scheduler,
      inbox,
      metro: `npx expo start --dev-client --port ${METRO_PORT}`,
      // The SVG transformer finds .svgrrc only when the working directory is the project's.
      preview: `cd dev && npx expo start --localhost --port ${stack.ports.preview}`,
      guest: guestPage,
    },
    env,
  );
  await waitForUrls([
    `${stack.apiUrl}/health`,
    `${stack.inboxUrl}/messages`,
    `http://localhost:${METRO_PORT}/status`,
    `${stack.previewUrl}/status`,
  ]);
  await compilePreview();

  console.log(`
Treeward is running. Press Ctrl-C to stop it.

  Browser preview   ${stack.previewUrl}
  Control panel     ${stack.previewUrl}/control-panel (shows the sign-in codes)
  Mail inbox        ${stack.inboxUrl}/messages
  API               ${stack.apiUrl}
  Phone             Metro at http://${lanAddress}:${METRO_PORT}, API at ${lanApiUrl}

${testLogins}
`);
}

startDevelopmentStack();
