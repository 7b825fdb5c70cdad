import { endpoints } from '@ripieno/core';
import { type Endpoint, getEndpointKey, type JsonEndpoint } from '@ripieno/core/contracts/endpoint';

const endpointsByKey = new Map<string, Endpoint>(
  Object.values<Endpoint>(endpoints).map((endpoint) => [getEndpointKey(endpoint), endpoint]),
);

/** Resolves an endpoint key that was read from device storage. */
export function getJsonEndpoint(endpointKey: string): JsonEndpoint {
  const endpoint = endpointsByKey.get(endpointKey);
  if (!endpoint || !('response' in endpoint))
    throw new Error(`No JSON endpoint has the key "${endpointKey}"`);
  return endpoint;
}
