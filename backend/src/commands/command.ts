import type { Database } from '../db/database';

/** A task that the host runs with `backend/cli.ts`. */
export interface Command {
  /** The names of its positional arguments, all required. */
  parameters: string[];
  summary: string;
  /** Resolves to the text to print. */
  run(db: Database, ...values: string[]): Promise<string>;
}
