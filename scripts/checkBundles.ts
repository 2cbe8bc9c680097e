import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/export';
const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\/|__tests__/;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} must contain a Hermes bytecode file`);

  const bytecodePath = path.join(directory, fileName);
  const { size } = statSync(bytecodePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);

  if (developmentSources.length > 0)
    throw new Error(`${platform} bundle includes ${developmentSources.join(', ')}`);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${size}`);
}

const exportArguments = [
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], { stdio: 'inherit' });
checkBundle('ios');
checkBundle('android');
