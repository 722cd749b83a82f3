// Bundles the phone entry point for Android and iOS, and fails if a bundle contains development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|bench)\/|node_modules\/(sql\.js|jsqr|idb-keyval|simple-icons)\//;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler is published for x86-64 Linux only; where it runs, it also proves that Hermes accepts the syntax.
const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
// Metro's machine-wide cache stores the absolute path of a DOM component, so another checkout would break it.
const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'secure-notes-metro-'));
process.on('exit', () => rmSync(cacheDirectory, { recursive: true, force: true }));
execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...platformArguments,
    ...bytecodeArguments,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, TMPDIR: cacheDirectory, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const mapPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true }).filter((filePath) =>
  filePath.endsWith('.map'),
);
const sourcesByMapPath = new Map(
  mapPaths.map((mapPath) => [
    mapPath,
    JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, mapPath), 'utf8')).sources,
  ]),
);

for (const [mapPath, sources] of sourcesByMapPath) {
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) throw new Error(`${mapPath} contains ${developmentSources.join(', ')}`);
}

for (const platform of PLATFORMS) {
  const sources = [...sourcesByMapPath]
    .filter(([mapPath]) => mapPath.split(path.sep).includes(platform))
    .flatMap(([, mapSources]) => mapSources);
  // This also proves that source paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  if (!sources.some((source) => /^\/?src\/adapters\/database\.ts$/.test(source))) {
    throw new Error(`The ${platform} bundle does not contain src/adapters/database.ts`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
