import Fastify from 'fastify';
import type { Command } from './src/commands/command';
import { importOpenOpusCommand } from './src/commands/importOpenOpus';
import { addModeratorCommand, removeModeratorCommand } from './src/commands/moderators';
import { createDatabase, createPool } from './src/db/database';
import { migrateDatabase } from './src/db/migrate';
import { loadStarterCatalogue } from './src/services/catalogue/starterCatalogue';
import { readDatabaseUrl } from './src/settings';

const COMMANDS = new Map<string, Command>([
  ['add-moderator', addModeratorCommand],
  ['remove-moderator', removeModeratorCommand],
  ['import-open-opus', importOpenOpusCommand],
]);

function formatUsage(): string {
  const lines = Array.from(COMMANDS, ([name, { parameters, summary }]) => {
    const placeholders = parameters.map((parameter) => `<${parameter}>`);
    return `  ${[name, ...placeholders].join(' ')}\n      ${summary}`;
  });
  return ['Usage: npm run cli -- <command>', ...lines].join('\n');
}

async function runCommand([name = '', ...values]: string[]): Promise<string> {
  const command = COMMANDS.get(name);
  if (command?.parameters.length !== values.length) throw new Error(formatUsage());

  const { log } = Fastify({ logger: { level: 'warn' } });
  const pool = createPool(readDatabaseUrl(process.env), log);
  try {
    // A command may run before the server has ever started.
    await migrateDatabase(pool, log);
    const db = createDatabase(pool);
    await loadStarterCatalogue({ db });
    return await command.run(db, ...values);
  } finally {
    await pool.end();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error((error as Error).message || error);
  process.exitCode = 1;
}
