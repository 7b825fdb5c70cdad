import { endpoints } from '@ripieno/core';
import { downloadFile } from '../services/files/storedFiles';
import { bindEndpoint, type Route } from './route';

export const fileRoutes: Route[] = [
  bindEndpoint(endpoints.getFile, ({ context, caller, params }) =>
    downloadFile(context, caller, params.fileRef),
  ),
];
