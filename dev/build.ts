import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseReleaseApiUrl } from '../apps/mobile/src/api/release-api-url';

// `npm run build`: exports the iOS and Android release bundles, and checks that they contain no development code.

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
// Matches "/apps/mobile/dev/fake-billing.ts" and "/apps/mobile/src/sync/replica.test.ts".
const DEVELOPMENT_PATH_PATTERN = /\/(dev|test)\/|\.test\./;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Without --clear, Metro's cache can keep the EXPO_PUBLIC_API_URL of an earlier build.
  const { status } = spawnSync('expo', ['export', '--clear', '--source-maps', ...platformOptions], {
    cwd: APP_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(`expo export exited with status ${String(status)}`);
  }
}

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  if (sourceMapName === undefined) {
    throw new Error(`${bundleDirectory} has no source map`);
  }
  const sourceMap = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')) as {
    sources: string[];
  };
  return sourceMap.sources.filter((source) => !source.includes('node_modules/'));
}

function checkBundle(platform: string): void {
  const sources = listBundledSources(platform);
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code:\n  ${developmentSources.join('\n  ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} of the project's modules, none from dev/ or test/.`);
}

try {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL && parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  exportBundles();
  PLATFORMS.forEach(checkBundle);
  console.log(
    apiUrl
      ? `The bundles call ${apiUrl}.`
      : 'EXPO_PUBLIC_API_URL is not set, so these bundles stop at launch. Set it for a release.',
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
