import { endpoints } from '@ripieno/core';
import { listLibraryWorks } from '../services/scores/libraryWorks';
import { getMyScores } from '../services/scores/myScores';
import { getPartScore, listPartScores } from '../services/scores/readScores';
import { removePartScore, updatePartScore, uploadPartScore } from '../services/scores/writeScores';
import { bindEndpoint, type Route } from './route';

export const scoreRoutes: Route[] = [
  bindEndpoint(endpoints.getMyScores, ({ context, caller }) => getMyScores(context, caller)),
  bindEndpoint(endpoints.listLibraryWorks, ({ context, caller }) =>
    listLibraryWorks(context, caller.groupId),
  ),
  bindEndpoint(endpoints.listPartScores, ({ context, caller, query }) =>
    listPartScores(context, caller, query),
  ),
  bindEndpoint(endpoints.uploadPartScore, ({ context, caller, body, file }) =>
    uploadPartScore(context, caller, body, file),
  ),
  bindEndpoint(endpoints.getPartScore, ({ context, caller, params }) =>
    getPartScore(context, caller, params.partScoreId),
  ),
  bindEndpoint(endpoints.updatePartScore, ({ context, caller, params, body }) =>
    updatePartScore(context, caller, params.partScoreId, body),
  ),
  bindEndpoint(endpoints.removePartScore, ({ context, caller, params }) =>
    removePartScore(context, caller, params.partScoreId),
  ),
];
