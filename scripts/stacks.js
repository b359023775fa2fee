/** The addresses, settings and commands of the two local stacks: development and end-to-end. */
const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const POETRY_RUN = 'poetry -C server run';

const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///treeward';
const REDIS_URL = process.env.REDIS_URL || 'redis://localhost:6379/0';

/** With these, the Expo CLI needs no account and downloads nothing. */
const EXPO_CLI_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The key is random because the development API listens on the local network. */
function readOrCreateSecretKey(dataDirectory) {
  const keyPath = path.join(dataDirectory, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.mkdirSync(dataDirectory, { recursive: true });
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

/**
 * @param {string} name
 * @param {string} databaseUrl
 * @param {{ api: number, preview: number, inbox: number, smtp: number }} ports
 */
function defineStack(name, databaseUrl, ports) {
  const dataDirectory = path.join(REPOSITORY_ROOT, '.local', name);
  const apiUrl = `http://localhost:${ports.api}`;
  const previewUrl = `http://localhost:${ports.preview}`;
  const inboxUrl = `http://127.0.0.1:${ports.inbox}`;
  const publicUrl = (name === 'development' && process.env.PUBLIC_URL) || apiUrl;

  const getEnvironment = () => ({
    ...process.env,
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    SECRET_KEY: readOrCreateSecretKey(dataDirectory),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    PUBLIC_URL: publicUrl,
    CORS_ORIGINS: JSON.stringify([previewUrl, `http://127.0.0.1:${ports.preview}`]),
    // Each end-to-end test registers a user from this one IP address.
    SIGN_IN_CODES_PER_IP_HOUR: '100000',
    PYTHONUNBUFFERED: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_LINK_URL: publicUrl,
    EXPO_PUBLIC_INBOX_URL: inboxUrl,
    ...EXPO_CLI_ENVIRONMENT,
  });

  const commands = {
    prepare: `${POETRY_RUN} python -m dev.prepare`,
    api: `${POETRY_RUN} uvicorn treeward.main:app --port ${ports.api} --ws-max-size 4096 --no-access-log`,
    // One thread pool behaves the same on Linux and macOS, where forked workers can crash.
    worker: `${POETRY_RUN} celery --quiet -A treeward.worker worker --pool threads --concurrency 2`,
    scheduler: `${POETRY_RUN} celery --quiet -A treeward.worker beat --schedule "${dataDirectory}/schedule"`,
    inbox: `${POETRY_RUN} python -m dev.inbox --smtp-port ${ports.smtp} --http-port ${ports.inbox}`,
    // An export lists every asset on its standard output. Errors go to standard error.
    guestPage: 'npm run --silent build:guest > /dev/null',
  };

  return { ports, dataDirectory, apiUrl, previewUrl, inboxUrl, getEnvironment, commands };
}

/** Returns `databaseUrl` with `suffix` appended to its database name. */
function appendToDatabaseName(databaseUrl, suffix) {
  return databaseUrl.replace(/(\?|$)/, `${suffix}$1`);
}

module.exports = {
  EXPO_CLI_ENVIRONMENT,
  REPOSITORY_ROOT,
  developmentStack: defineStack('development', DATABASE_URL, {
    api: 8000,
    preview: 8082,
    inbox: 8025,
    smtp: 2525,
  }),
  // The server derives its Redis key prefix from the database name, so that is separate too.
  e2eStack: defineStack('e2e', appendToDatabaseName(DATABASE_URL, '_e2e'), {
    api: 8100,
    preview: 8182,
    inbox: 8125,
    smtp: 2625,
  }),
};
