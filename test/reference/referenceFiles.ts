import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

function getReferencePath(relativePath: string) {
  return path.join(process.env.REFERENCE_DIRECTORY ?? '', relativePath);
}

/** Declares a suite that needs `relativePath` of the reference directory. Jest lists it as pending if that is absent. */
export function describeReference(title: string, relativePath: string, defineTests: () => void) {
  if (existsSync(getReferencePath(relativePath))) describe(title, defineTests);
  else it.todo(`${title} (${relativePath} is absent)`);
}

export function listReferenceFiles(relativeDirectory: string) {
  return readdirSync(getReferencePath(relativeDirectory));
}

export function readReferenceFile(relativePath: string) {
  return readFileSync(getReferencePath(relativePath));
}

export function readReferenceJson(relativePath: string) {
  return JSON.parse(readReferenceFile(relativePath).toString());
}

/** Returns one object a row, keyed by the header, with numeric fields as numbers. */
export function readReferenceCsv(relativePath: string) {
  return parse(readReferenceFile(relativePath), { columns: true, cast: true });
}
