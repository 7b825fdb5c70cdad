import { endpoints } from '@ripieno/core';
import { getEndpointKey } from '@ripieno/core/contracts/endpoint';
import { expect, test } from 'vitest';
import { routes } from '../src/routes/index';
import { server } from './server';

test('every endpoint is bound exactly once', () => {
  const boundKeys = routes.map((route) => getEndpointKey(route.endpoint));
  expect(boundKeys.sort()).toEqual(Object.values(endpoints).map(getEndpointKey).sort());
});

test('the OpenAPI document lists every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/docs/json`)).json();
  const summaries = Object.values(paths).flatMap((path) =>
    Object.values(path).map((operation) => operation.summary),
  );
  expect(summaries.sort()).toEqual(
    Object.values(endpoints)
      .map((endpoint) => endpoint.summary)
      .sort(),
  );
});
