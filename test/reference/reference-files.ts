import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getReferencePath(relativePath) {
  const directory = process.env.REFERENCE_DIRECTORY;
  if (!directory) {
    throw new Error('REFERENCE_DIRECTORY must name the reference data');
  }
  return path.resolve(directory, relativePath);
}

export function readReferenceJson(relativePath) {
  return JSON.parse(readFileSync(getReferencePath(relativePath), 'utf8'));
}
