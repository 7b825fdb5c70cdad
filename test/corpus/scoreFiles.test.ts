import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { guessParts } from '@ripieno/core';
import { createGroup } from '../support/factories';
import { expect, test } from '../support/journey';
import { uploadScore } from '../support/scores';
import { requireCorpusPath } from './corpus';

async function readCorpusJson(relativePath) {
  return JSON.parse(await readFile(requireCorpusPath(relativePath), 'utf8'));
}

async function readCorpusScores() {
  const manifest = await readCorpusJson('scores/manifest.json');
  expect(manifest.length).toBeGreaterThan(0);
  return Promise.all(
    manifest.map(async ({ path, pages }) => ({
      file: new File([await readFile(requireCorpusPath(`scores/${path}`))], basename(path)),
      pageCount: pages,
    })),
  );
}

async function guessUnambiguousNames() {
  const samples = await readCorpusJson('part-file-names.json');
  return samples
    .filter((sample) => !sample.ambiguous)
    .map(({ name, parts }) => ({ name, expected: parts, actual: guessParts(name, 'orchestra') }));
}

function listInstruments(parts) {
  return Array.isArray(parts) ? parts.map(({ instrument }) => instrument) : [parts].filter(Boolean);
}

test('every score uploads with its page count', async ({ server }) => {
  const group = await createGroup(server);
  for (const { file, pageCount } of await readCorpusScores()) {
    expect.soft((await uploadScore(group, { file })).pageCount, file.name).toBe(pageCount);
  }
});

test('every score is refused as damaged when truncated', async ({ server }) => {
  const group = await createGroup(server);
  for (const { file } of await readCorpusScores()) {
    for (const fraction of [0.2, 0.5, 0.99]) {
      const truncatedFile = new File([file.slice(0, Math.floor(file.size * fraction))], file.name);
      await expect
        .soft(uploadScore(group, { file: truncatedFile }), `${file.name} at ${fraction}`)
        .rejects.toMatchObject({ code: 'damaged' });
    }
  }
});

test('at least 90% of unambiguous file names give exactly their parts', async () => {
  const results = await guessUnambiguousNames();
  const misses = results.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
  expect(misses.length / results.length, JSON.stringify(misses)).toBeLessThanOrEqual(0.1);
});

test('at most 2% of unambiguous file names give a wrong instrument', async () => {
  const results = await guessUnambiguousNames();
  const mismatches = results.filter(({ actual, expected }) =>
    listInstruments(actual).some((instrument) => !listInstruments(expected).includes(instrument)),
  );
  expect(mismatches.length / results.length, JSON.stringify(mismatches)).toBeLessThanOrEqual(0.02);
});
