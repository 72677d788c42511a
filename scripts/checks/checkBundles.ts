// Checks the output of `npm run build`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

import { listFiles } from './listFiles';
import { type Checks, runChecks } from './runChecks';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 6;
const MAX_ASSETS_MB = 4;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
/** Source maps list paths from the repository root, with a leading slash. */
const NON_PRODUCTION_PATH = /^\/(dev|test|e2e|src(\/.+)?\/__tests__)\//;

function findBundle(platform: string): string {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = listFiles(directory).find(file => file.endsWith('.hbc'));
  assert.ok(bundlePath, `${directory} has no .hbc file`);
  return bundlePath;
}

function listSources(platform: string): string[] {
  const json = readFileSync(`${findBundle(platform)}.map`, 'utf8');
  return (JSON.parse(json) as { sources: string[] }).sources;
}

function assertTotalSize(files: string[], maxSizeMb: number): void {
  const sizeMb =
    files.reduce((sum, file) => sum + statSync(file).size, 0) / BYTES_PER_MB;
  assert.ok(sizeMb <= maxSizeMb, `The size is ${sizeMb.toFixed(2)} MB`);
}

function createBundleChecks(platform: string): Checks {
  return {
    [`${platform}: the bundle is Hermes bytecode`]: () => {
      const header = readFileSync(findBundle(platform)).subarray(0, 8);
      assert.equal(header.toString('hex'), HERMES_MAGIC_HEX);
    },
    [`${platform}: the bundle contains the production entry point`]: () => {
      assert.ok(
        listSources(platform).includes('/index.ts'),
        'The source map does not list /index.ts'
      );
    },
    [`${platform}: the bundle contains no development or test code`]: () => {
      assert.deepEqual(
        listSources(platform).filter(source =>
          NON_PRODUCTION_PATH.test(source)
        ),
        []
      );
    },
    [`${platform}: the bundle is at most ${MAX_BUNDLE_MB} MB`]: () => {
      assertTotalSize([findBundle(platform)], MAX_BUNDLE_MB);
    },
  };
}

void runChecks({
  ...createBundleChecks('ios'),
  ...createBundleChecks('android'),
  [`assets total at most ${MAX_ASSETS_MB} MB`]: () => {
    assertTotalSize(listFiles('dist/assets'), MAX_ASSETS_MB);
  },
});
