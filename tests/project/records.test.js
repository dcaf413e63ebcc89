import path from 'node:path';

import ts from 'typescript';

const TABLES = {
  ActiveItem: 'itemTable',
  ConfessedItem: 'itemTable',
  ItemWords: 'itemTable',
  ItemMarks: 'itemMarkTable',
  EntryStub: 'journalTable',
  EntryForm: 'journalTable',
  Penance: 'penanceTable',
  Draft: 'draftTable',
  Choices: 'settingsRow',
  Entitlement: 'entitlement',
  StoredPlace: 'modePlaceRow',
};

const fileOf = (table) => path.resolve(`src/infrastructure/sqlite/${table}.ts`);

test('a field that is added to a record, even an optional one, is a type error in its table', () => {
  const { options } = ts.getParsedCommandLineOfConfigFile('tsconfig.json', {}, ts.sys);
  const host = ts.createCompilerHost(options);
  const declaration = new RegExp(`export interface (${Object.keys(TABLES).join('|')})\\b.*{`, 'g');
  host.readFile = (file) =>
    ts.sys
      .readFile(file)
      ?.replace(declaration, file.includes('/domain/') ? '$& newIn$1?: 1;' : '$&');
  const program = ts.createProgram(Object.values(TABLES).map(fileOf), options, host);

  for (const [record, table] of Object.entries(TABLES)) {
    const errors = program.getSemanticDiagnostics(program.getSourceFile(fileOf(table)));
    expect(ts.formatDiagnostics(errors, host)).toContain(`Property 'newIn${record}' is missing`);
  }
});
