import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'modules',
  'plugins',
  'src',
];

/** Runs `expo prebuild` on a copy of the app in a temporary directory. It needs no platform SDK and no network. */
export function createNativeProject(environment: Record<string, string>) {
  const directory = mkdtempSync(join(tmpdir(), 'longlight-prebuild-'));
  for (const path of PREBUILD_INPUTS)
    cpSync(join(REPOSITORY_DIRECTORY, path), join(directory, path), { recursive: true });
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));

  function runTool(commandArguments: string[], environmentOverrides: Record<string, string> = {}) {
    return execFileSync('npx', ['--no', '--', ...commandArguments], {
      cwd: directory,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
        ...environmentOverrides,
      },
    });
  }

  runTool(['expo', 'prebuild', '--no-install']);
  return {
    runTool,
    readFile: (path: string) => readFileSync(join(directory, path), 'utf8'),
    removeDirectory: () => rmSync(directory, { recursive: true }),
  };
}
