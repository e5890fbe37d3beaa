// Exports the production bundles for Android and iOS, and fails if either holds a module of dev/ or is too large.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = '.cache/phone-build';
const PLATFORMS = ['android', 'ios'];
const BUNDLE_SIZE_LIMIT_MB = 7;

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { EXPO_PUBLIC_API_URL: 'https://oriste.example.com', ...process.env },
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  if (!ownSources.some((source) => /(^|\/)src\//.test(source))) {
    throw new Error(`${bundlePath}.map lists no module of src/, so the check for stand-ins cannot work.`);
  }
  const standIns = ownSources.filter((source) => /(^|\/)dev\//.test(source));
  if (standIns.length > 0) {
    throw new Error(`The ${platform} bundle holds stand-ins: ${standIns.join(', ')}`);
  }
  const sizeMb = statSync(bundlePath).size / 1e6;
  if (sizeMb >= BUNDLE_SIZE_LIMIT_MB) {
    throw new Error(`The ${platform} bundle is ${sizeMb.toFixed(2)} MB and must be under ${BUNDLE_SIZE_LIMIT_MB} MB.`);
  }
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, no module of dev/`);
}
