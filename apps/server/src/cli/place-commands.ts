import type { Command } from 'commander';
import { importPlaces } from '../features/places/import/import-places';
import { ImportReport } from '../features/places/import/import-report';
import { importTowns } from '../features/places/import/import-towns';
import type { CsvFile } from '../features/places/import/read-csv';
import type { CommandContext, CommandRegistrar } from './command-context';

function addImportCommand(
  program: Command,
  name: string,
  importFile: typeof importTowns,
  { database, print }: CommandContext,
): Command {
  return program
    .command(name)
    .argument('<file>', 'a CSV file, gzipped if its name ends in .gz')
    .option('--encoding <name>', 'the text encoding, such as shift_jis', 'utf-8')
    .option(
      '--delimiter <character>',
      'what separates the columns; "tab" for a tab',
      (text) => (text === 'tab' ? '\t' : text),
      ',',
    )
    .action(async (filePath: string, options: Omit<CsvFile, 'filePath'>) => {
      const report = new ImportReport(print);
      await importFile(database, { filePath, ...options }, report);
      print(report.formatSummary());
    });
}

export const registerPlaceCommands: CommandRegistrar = (program, context) => {
  addImportCommand(program, 'import-towns', importTowns, context).description(
    "replace the towns with those of Geolonia's latest.csv",
  );
  addImportCommand(program, 'import-places', importPlaces, context)
    .description('add name suggestions, replacing those from an earlier file of the same name')
    .option('--replace-all', 'also remove the places of every other file');
};
