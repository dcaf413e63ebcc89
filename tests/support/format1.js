import fs from 'node:fs';
import path from 'node:path';

import { notifications } from './standIns/notifications';
import { disk } from './standIns/sqlite';

/** Puts a copy of the format 1 fixture on the disk, with these columns of its novena changed. */
export function installFormat1(novena = {}) {
  fs.copyFileSync(path.join(__dirname, '../storage/released/format-1.db'), disk.file);
  for (const [column, value] of Object.entries(novena)) {
    disk.query(`UPDATE penances SET ${column} = ? WHERE text LIKE 'Each day%'`, [value]);
  }
  notifications.permission = 'granted';
}
