/** Exports the iOS and Android bundles, and fails if one is too large or holds dev tooling. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6 * 1024 * 1024;
const TOOLING_SOURCE = /^\/?(dev|e2e|scripts|tests)\/|\.test\.tsx?$/;
// The Hermes compiler has no build for Linux on Arm, where the smaller JavaScript is measured.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map')) ?? '';
  const bundlePath = path.join(directory, fileName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${size} bytes of ${path.extname(fileName)}, ${sources.length} modules`);

  const problems = sources
    .filter((source) => TOOLING_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  // Proves that source paths have the form that TOOLING_SOURCE expects.
  if (!sources.includes('/app/AppRoot.tsx')) problems.push('does not list /app/AppRoot.tsx');
  if (size > MAX_BUNDLE_BYTES) problems.push(`has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

const args = `export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`.split(' ');
execFileSync('expo', HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode'], {
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const problems = ['ios', 'android'].flatMap(checkBundle);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
