import { join } from 'node:path';
import { test } from '../support/journey';

const corpusDirectory = process.env.CORPUS_DIR;

/** Call inside a test. Skips that test when `CORPUS_DIR` is not set. */
export function requireCorpusPath(relativePath: string): string {
  test.info().skip(!corpusDirectory, 'CORPUS_DIR is not set');
  return join(corpusDirectory, relativePath);
}
