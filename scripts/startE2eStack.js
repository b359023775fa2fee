/** Playwright's `webServer`: a freshly seeded database, and a static export of the dev entry. */
const path = require('node:path');

const {
  requireFreePorts,
  requireServerPackages,
  runCommand,
  startProcesses,
  waitForUrls,
} = require('./processes');
const { e2eStack: stack } = require('./stacks');

async function startE2eStack() {
  const { api, worker, scheduler, inbox, prepare, guestPage } = stack.commands;
  const env = stack.getEnvironment();
  const exportDirectory = path.join(stack.dataDirectory, 'preview');

  requireServerPackages();
  await requireFreePorts(stack.ports);
  runCommand(`${prepare} --reset`, env);
  console.log('Exporting the guest page and the dev entry ...');
  runCommand(guestPage, env);
  runCommand(
    `cd dev && npx expo export --platform web --output-dir "${exportDirectory}" > /dev/null`,
    env,
  );

  const quietInbox = `${inbox} > /dev/null`;
  const preview = `npx sirv "${exportDirectory}" --single --quiet --port ${stack.ports.preview}`;
  startProcesses(
    { api: `${api} --log-level warning`, worker, scheduler, inbox: quietInbox, preview },
    env,
  );
  await waitForUrls([`${stack.apiUrl}/health`, `${stack.inboxUrl}/messages`, stack.previewUrl]);
  console.log('The end-to-end stack is ready.');
}

startE2eStack();
