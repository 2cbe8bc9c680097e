import findKey from 'lodash/findKey';
import { z } from 'zod';

import type { BackupProblem } from './backupProblem';
import { type Manifest, MANIFEST_FORMAT, MANIFEST_VERSION, manifestSchema } from './manifest';

export type ParsedManifest =
  { status: 'valid'; manifest: Manifest } | { status: 'failed'; problem: BackupProblem };

/** A leading separator, a drive letter or URI scheme, or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^[\\/]|:|(^|[\\/])\.\.([\\/]|$)/;

const headerSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  version: z.number().catch(0),
  photos: z.array(z.object({ file: z.string() })).catch([]),
  settings: z.record(z.string(), z.unknown()).catch({}),
});

function createFailure(problem: BackupProblem): ParsedManifest {
  return { status: 'failed', problem };
}

function findDuplicateIdIndex(records: readonly { id: string }[]): number {
  const lastIndexById = new Map(records.map(({ id }, index) => [id, index]));
  return records.findIndex(({ id }, index) => lastIndexById.get(id) !== index);
}

/** Validates the UTF-8 JSON in `bytes`. The most specific cause is reported, so the header is checked first. */
export function parseManifest(bytes: Uint8Array): ParsedManifest {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return createFailure({ cause: 'malformed' });
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return createFailure({ cause: 'foreign' });
  if (header.version > MANIFEST_VERSION) return createFailure({ cause: 'newer-version' });
  const unsafePhoto = header.photos.find(({ file }) => UNSAFE_PATH_PATTERN.test(file));
  if (unsafePhoto) return createFailure({ cause: 'unsafe-path', filePath: unsafePhoto.file });

  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (error)
    return createFailure({
      cause: 'invalid-field',
      fieldPath: z.core.toDotPath(error.issues[0]?.path ?? []),
    });

  // The settings schema replaces an invalid value with the default, which here would hide the damage.
  const replacedKey = findKey(
    manifest.settings,
    (value, key) => key in header.settings && header.settings[key] !== value,
  );
  if (replacedKey) return createFailure({ cause: 'invalid-field', fieldPath: `settings.${replacedKey}` });

  for (const listName of ['spots', 'photos'] as const) {
    const duplicateIndex = findDuplicateIdIndex(manifest[listName]);
    if (duplicateIndex >= 0)
      return createFailure({ cause: 'invalid-field', fieldPath: `${listName}[${duplicateIndex}].id` });
  }
  return { status: 'valid', manifest };
}
