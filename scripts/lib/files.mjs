import { readdirSync } from 'node:fs';
import path from 'node:path';

/** @type {(folder: string) => string[]} */
export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
