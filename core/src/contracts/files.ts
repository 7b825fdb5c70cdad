import { z } from 'zod';
import { idSchema } from './common';
import { defineEndpoint } from './endpoint';

export const fileEndpoints = {
  getFile: defineEndpoint({
    method: 'GET',
    path: '/files/:fileRef',
    summary: 'Download a stored file; a score needs membership of its group',
    // Each kind of file has its own access rule, which the service applies.
    access: 'public',
    topic: 'files',
    params: z.object({ fileRef: idSchema }),
    download: 'application/octet-stream',
  }),
};
