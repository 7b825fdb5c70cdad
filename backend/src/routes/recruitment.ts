import { endpoints } from '@ripieno/core';
import { createApplication, getApplicationOptions } from '../services/recruitment/apply';
import {
  listApplicantRecord,
  listMyApplications,
  listPendingApplications,
} from '../services/recruitment/readApplications';
import { getNotice, listGroupNotices } from '../services/recruitment/readNotices';
import { searchNotices } from '../services/recruitment/searchNotices';
import { decideApplication, withdrawApplication } from '../services/recruitment/settleApplication';
import { createNotice, updateNotice } from '../services/recruitment/writeNotices';
import { bindEndpoint, type Route } from './route';

export const recruitmentRoutes: Route[] = [
  bindEndpoint(endpoints.searchNotices, ({ context, caller, query }) =>
    searchNotices(context, caller?.userId, query),
  ),
  bindEndpoint(endpoints.getNotice, ({ context, caller, params }) =>
    getNotice(context, caller?.userId, params.noticeId),
  ),
  bindEndpoint(endpoints.listGroupNotices, ({ context, caller, query }) =>
    listGroupNotices(context, caller.groupId, query),
  ),
  bindEndpoint(endpoints.createNotice, ({ context, caller, body }) =>
    createNotice(context, caller, body),
  ),
  bindEndpoint(endpoints.updateNotice, ({ context, caller, params, body }) =>
    updateNotice(context, caller, params.noticeId, body),
  ),
  bindEndpoint(endpoints.getApplicationOptions, ({ context, caller, params }) =>
    getApplicationOptions(context, caller.userId, params.groupId),
  ),
  bindEndpoint(endpoints.createApplication, ({ context, caller, params, body }) =>
    createApplication(context, caller.userId, params.groupId, body),
  ),
  bindEndpoint(endpoints.listMyApplications, ({ context, caller }) =>
    listMyApplications(context, caller.userId),
  ),
  bindEndpoint(endpoints.withdrawApplication, ({ context, caller, params }) =>
    withdrawApplication(context, caller.userId, params.applicationId),
  ),
  bindEndpoint(endpoints.listPendingApplications, ({ context, caller }) =>
    listPendingApplications(context, caller.groupId),
  ),
  bindEndpoint(endpoints.listApplicantRecord, ({ context, params }) =>
    listApplicantRecord(context, params.applicationId),
  ),
  bindEndpoint(endpoints.decideApplication, ({ context, params, body }) =>
    decideApplication(context, params.applicationId, body),
  ),
];
