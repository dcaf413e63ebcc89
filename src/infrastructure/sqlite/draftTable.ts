import type { Struct } from 'superstruct';

import type { DraftTable } from '@/application/ports/storage';
import { isDay } from '@/domain/day';
import type { Draft } from '@/domain/draft';

import { columnsFor } from './columns';
import { EACH_ID, upsert, type Sql } from './sql';
import { FORMS, parseStored } from './stored';

interface Row extends Omit<Draft, 'recordId' | 'form'> {
  rowid: number;
  recordId: string | null;
  form: string;
}

const DRAFT = columnsFor<Omit<Draft, 'cleared'>>({
  id: 'id',
  kind: 'kind',
  recordId: 'recordId',
  position: 'position',
  changedAt: 'changedAt',
  changedOn: 'changedOn',
  form: 'form',
});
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
    sql.all(`SELECT rowid, ${DRAFT.select} FROM drafts ORDER BY rowid`);

  return {
    async all() {
      const drafts = (await rows()).map(readDraft);
      return { readable: drafts.filter((draft) => !!draft), anyDamaged: drafts.includes(null) };
    },

    save: (draft) => upsert(sql, 'drafts', DRAFT.row(draft)),

    async remove(ids) {
      const source = `DELETE FROM drafts WHERE id IN ${EACH_ID} OR recordId IN ${EACH_ID}`;
      await sql.run(source, JSON.stringify(ids), JSON.stringify(ids));
    },

    async removeDamaged() {
      const rowids = (await rows()).filter((row) => !readDraft(row)).map(({ rowid }) => rowid);
      await sql.run(`DELETE FROM drafts WHERE rowid IN ${EACH_ID}`, JSON.stringify(rowids));
    },
  };
}
