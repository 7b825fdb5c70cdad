import { endpoints } from '@ripieno/core';
import type { Endpoint, UntypedInput } from '@ripieno/core/contracts/endpoint';
import { EDGE_DATES, EDGE_NUMBERS, EDGE_TEXTS, EDGE_TIMES } from '@ripieno/test/support/edgeValues';
import { PROPERTY_SEED } from '@ripieno/test/support/propertySeed';
import { createStageLayout } from '@ripieno/test/support/stage';
import { startTestServer } from '@ripieno/test/support/testServer';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { MIN_UUID } from '../../src/services/shared/pagination';
import { ENDPOINT_CASES } from './cases/index';
import { EDIT_STAMP } from './endpointCase';
import { createFixture } from './fixture';
import { flattenInput, replaceField } from './inputFields';
import { createSnapshot } from './snapshot';

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 3);
const WRONG_TYPES = [null, true, [], {}, [[null]], { length: 1e9 }];

const server = await startTestServer({ WRITES_PER_MINUTE: '1000000' });
afterAll(() => server.stop());
const fixture = await createFixture(server);
const restoreSnapshot = await createSnapshot(server);

const text = fc.constantFrom(...EDGE_TEXTS);
const number = fc.constantFrom(...EDGE_NUMBERS);
const anyValue = fc.constantFrom(
  ...EDGE_TEXTS,
  ...EDGE_NUMBERS,
  ...EDGE_DATES,
  ...EDGE_TIMES,
  ...WRONG_TYPES,
);

/** Values of the same type as `validValue`, which are the likeliest to pass validation. */
function selectValuesLike(validValue: unknown): fc.Arbitrary<unknown> {
  if (typeof validValue === 'number') return number;
  if (/^\d{4}-\d\d-\d\dT/.test(String(validValue))) return fc.constantFrom(...EDGE_TIMES);
  if (/^\d{4}-\d\d-\d\d$/.test(String(validValue))) return fc.constantFrom(...EDGE_DATES);
  return fc.array(text, { minLength: 1, maxLength: 2 }).map((texts) => texts.join(''));
}

/** The fields of the valid input, and the optional ones that it omits. */
function listFields(endpoint: Endpoint, input: UntypedInput): [string, unknown][] {
  const omittedPaths = ['query', 'body'].flatMap((name) =>
    Object.keys(endpoint[name]?.shape ?? {})
      .filter((key) => input[name]?.[key] === undefined)
      .map((key) => `${name}.${key}`),
  );
  return [...flattenInput(input), ...omittedPaths.map((path) => [path, ''])];
}

const requestCases = ENDPOINT_CASES.map(({ name, endpoint, buildInput, allowedCallers }) => {
  const input = buildInput(fixture);
  async function sendWithField(path: string, value: unknown): Promise<number> {
    const caller = fixture[allowedCallers[0] ?? 'manager'];
    // A URL cannot hold a lone surrogate.
    const encodableValue = path.startsWith('params.') ? String(value).toWellFormed() : value;
    const response = await caller.request(endpoint, replaceField(input, path, encodableValue));
    await response.arrayBuffer();
    if (response.ok && endpoint.method !== 'GET') await restoreSnapshot();
    return response.status;
  }
  return { name, file: input.file, fields: listFields(endpoint, input), sendWithField };
});

test.each(requestCases.filter(({ fields }) => fields.length > 0))(
  '$name handles edge values in each field',
  async ({ fields, sendWithField }) => {
    for (const [index, [path, validValue]] of fields.entries()) {
      const values = fc.oneof({ arbitrary: selectValuesLike(validValue), weight: 3 }, anyValue);
      await fc.assert(
        fc.asyncProperty(values, async (value) => {
          expect(await sendWithField(path, value), path).toBeLessThan(500);
        }),
        {
          seed: PROPERTY_SEED + index * path.length + fields.length,
          numRuns: RUNS_PER_FIELD,
          unbiased: true,
          endOnFailure: true,
        },
      );
    }
  },
);

test.each(requestCases.filter(({ file }) => file))(
  '$name handles arbitrary files and file names',
  async ({ file, sendWithField }) => {
    const content = fc.oneof(
      fc.constant(file),
      fc.nat(file.size).map((end) => file.slice(0, end)),
      fc.uint8Array(),
    );
    await fc.assert(
      fc.asyncProperty(content, text, async (bytes, fileName) => {
        expect(await sendWithField('file', new File([bytes], fileName))).toBeLessThan(500);
      }),
      { numRuns: 3 * RUNS_PER_FIELD, endOnFailure: true },
    );
  },
);

test.each(requestCases.filter(({ fields }) => fields.some(([path]) => path === 'query.q')))(
  '$name searches for every edge text',
  async ({ sendWithField }) => {
    for (const q of EDGE_TEXTS) {
      expect(await sendWithField('query.q', q), q).toBeLessThan(500);
    }
  },
);

const EDGE_CURSORS = [
  ...['0000-01-01T00:00:00Z', EDGE_TIMES.at(-1)].flatMap((time) => {
    const keyset = [time, MIN_UUID];
    return [keyset, { keyset, isPinned: true, needsMyInstrument: true, scope: 'anyEntry' }];
  }),
  { rank: Number.MAX_SAFE_INTEGER, sortName: '\0', id: MIN_UUID },
  [Number.MAX_SAFE_INTEGER, '\0', MIN_UUID],
  Number.MAX_SAFE_INTEGER,
  '\0',
].map((keyset) => Buffer.from(JSON.stringify(keyset)).toString('base64url'));

test.each(requestCases.filter(({ fields }) => fields.some(([path]) => path === 'query.cursor')))(
  '$name handles edge values inside a cursor',
  async ({ sendWithField }) => {
    for (const cursor of EDGE_CURSORS) {
      expect(await sendWithField('query.cursor', cursor), cursor).toBeLessThan(500);
    }
  },
);

async function storeTextEverywhere(text: string): Promise<void> {
  const { group, manager, member, params, draftConcert, publicConcert, work, score } = fixture;
  const partId = group.parts.find(({ name }) => name === 'Violin I').id;
  await member.call(endpoints.updateUser, {
    body: { displayName: text, instrument: text, part: text, region: text },
  });
  await manager.call(endpoints.updateGroupSettings, { params, body: { name: text } });
  await manager.call(endpoints.updatePart, { params: { ...params, partId }, body: { name: text } });
  await manager.call(endpoints.updateGroupPage, {
    params,
    body: { intro: text, region: text, town: text, vacancies: [text] },
  });
  await manager.call(endpoints.updateRepertoireEntry, {
    params: { ...params, workId: work.id },
    body: { name: { title: text, composer: text, catalogNo: text } },
  });
  for (const concert of [draftConcert, publicConcert]) {
    await manager.call(endpoints.updateConcert, {
      params: concert.params,
      body: { title: text, venue: text, conductor: text, description: text },
    });
  }
  await manager.call(endpoints.setConcertPublication, {
    params: draftConcert.params,
    body: { isPublic: true },
  });
  await createStageLayout(server, group, draftConcert);
  await member.call(endpoints.saveInkEdit, {
    params: { partScoreId: score.id, page: 1 },
    body: {
      add: [{ id: 'stroke-1', color: '#000', width: 20, points: [[0, 1]], text }],
      ...EDIT_STAMP,
    },
  });
}

test.each(['🎻 \u202eשלום \0\ud800 봄 ﷺ %_\\ \'"<b>$&', 'constructor', '\u0301\u200b'])(
  'every read succeeds after %j is stored in names and titles',
  async (storedText) => {
    onTestFinished(restoreSnapshot);
    await storeTextEverywhere(storedText);
    for (const { name, endpoint, buildInput } of ENDPOINT_CASES) {
      if (endpoint.method !== 'GET') continue;
      const caller = endpoint === endpoints.exportMarkedCopy ? fixture.member : fixture.manager;
      const response = await caller.request(endpoint, buildInput(fixture));
      await response.arrayBuffer();
      expect.soft(response.status, name).toBe(200);
    }
  },
);
