import type { Struct } from 'superstruct';

import type { DraftTable } from '@/application/ports/storage';
import { isDay } from '@/domain/day';
import type { Draft } from '@/domain/draft';

import { EACH_ID, upsert, type Sql } from './sql';
import { FORMS, parseStored } from './stored';

interface Row extends Omit<Draft, 'recordId' | 'form'> {
  rowid: number;
  recordId: string | null;
  form: string;
}

const ID = /^[\w-]+$/;

function readDraft({ rowid: _, recordId, ...row }: Row): Draft | null {
  const isSound =
    ID.test(row.id) &&
    ID.test(recordId ?? row.id) &&
    Object.hasOwn(FORMS, row.kind) &&
    isDay(row.changedOn);
  const form = isSound && parseStored(row.form, FORMS[row.kind] as Struct<Draft['form']>);
  return form ? { ...row, ...(recordId && { recordId }), form } : null;
}

export function draftTable(sql: Sql): DraftTable {
  const rows = (): Promise<Row[]> =>
    sql.all(
      'SELECT rowid, id, kind, recordId, position, changedAt, changedOn, form FROM drafts ORDER BY rowid',
    );

  return {
    async all() {
      const drafts = (await rows()).map(readDraft);
      return {
        readable: drafts.filter((draft) => draft !== null),
        anyDamaged: drafts.includes(null),
      };
    },

    save: ({ recordId = null, form, cleared: _, ...rest }) =>
      upsert(sql, 'drafts', { ...rest, recordId, form: JSON.stringify(form) }),

    async remove(ids) {
      const each = JSON.stringify(ids);
      await sql.run(
        `DELETE FROM drafts WHERE id IN ${EACH_ID} OR recordId IN ${EACH_ID}`,
        each,
        each,
      );
    },

    async removeDamaged() {
      const rowids = (await rows()).filter((row) => !readDraft(row)).map(({ rowid }) => rowid);
      await sql.run(`DELETE FROM drafts WHERE rowid IN ${EACH_ID}`, JSON.stringify(rowids));
    },
  };
}
