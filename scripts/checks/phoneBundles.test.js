/** Exports both Hermes bundles, and checks which modules their source maps list. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { before, test } = require('node:test');

const { EXPO_CLI_ENVIRONMENT, REPOSITORY_ROOT } = require('../stacks');

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.local', 'phone-bundles');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function getBundlePath(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

/** Returns paths such as `/src/App.tsx`. */
function listModules(platform) {
  return JSON.parse(fs.readFileSync(`${getBundlePath(platform)}.map`)).sources;
}

before(() => {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...EXPO_CLI_ENVIRONMENT },
  });
});

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(
      fs.readFileSync(getBundlePath(platform)).toString('hex', 0, 8),
      HERMES_MAGIC_NUMBER,
    );
  });

  test(`the ${platform} bundle holds the device adapters`, () => {
    assert.ok(listModules(platform).includes('/src/adapters/createDeviceServices.ts'));
  });

  test(`the ${platform} bundle holds no stand-in`, () => {
    const standIns = listModules(platform).filter((source) => /^\/(dev|test|e2e)\//.test(source));
    assert.deepEqual(standIns, []);
  });
}
