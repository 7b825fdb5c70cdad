import { readFile } from 'node:fs/promises';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { formatCount } from '@ripieno/core/rules/text';
import { importOpenOpus } from '../services/catalogue/openOpus';
import type { Command } from './command';

export const importOpenOpusCommand: Command = {
  parameters: ['dump.json'],
  summary: 'Merge an Open Opus dump into the works catalogue. It can be run again.',
  async run(db, dumpPath) {
    const json = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(dumpPath));
    const report = await importOpenOpus({ db }, json);
    return [
      ...report.merges.map(
        ({ source, target }) =>
          `Merged ${source.composerSurname}: ${formatWorkTitle(source)} = ${formatWorkTitle(target)}`,
      ),
      `Added ${formatCount(report.addedWorkCount, 'work')} and ${formatCount(report.addedComposerCount, 'composer')}.`,
      `Already present: ${report.repeatedWorkCount} under the same title, ${report.merges.length} under another.`,
    ].join('\n');
  },
};
