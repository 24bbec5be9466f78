import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 8_000_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|test|bench|e2e|server)\//;
// The Hermes compiler ships only for x86-64 on Linux.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(platform: string): void {
  const directory = join('dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`directory ${directory} has no source map`);

  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8')) as {
    sources: string[];
  };
  const leakedSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (leakedSources.length > 0) {
    throw new Error(`${platform} bundle contains non-production sources: ${leakedSources}`);
  }

  const byteCount = statSync(join(directory, mapName.replace(/\.map$/, ''))).size;
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);
  if (hasHermesCompiler && byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle size ${byteCount} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}

// With source maps Hermes strips debug information, as in a release build.
const exportArguments = [
  ...['expo', 'export', '--source-maps'],
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
];
execFileSync('npx', exportArguments, { stdio: 'inherit' });
PLATFORMS.forEach(checkBundle);
