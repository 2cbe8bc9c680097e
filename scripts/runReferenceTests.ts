import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const DATA_SET_NAMES = ['sun', 'photos', 'responses'];

/** Accepts the directory that holds the data sets, or one of the data sets in it. */
function findReferenceDirectory(argument: string | undefined): string {
  const candidates = argument ? [path.resolve(argument), path.resolve(argument, '..')] : [];
  const directory = candidates.find((candidate) =>
    DATA_SET_NAMES.some((name) => existsSync(path.join(candidate, name))),
  );
  if (!directory)
    throw new Error(`directory must contain one of ${DATA_SET_NAMES.join(', ')}, received ${argument}`);
  return directory;
}

const [directoryArgument, ...jestArguments] = process.argv.slice(2);
const { status } = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), ...jestArguments, '--selectProjects', 'reference'],
  {
    stdio: 'inherit',
    env: { ...process.env, REFERENCE_DIRECTORY: findReferenceDirectory(directoryArgument) },
  },
);
process.exit(status ?? 1);
