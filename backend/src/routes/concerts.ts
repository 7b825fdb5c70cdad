import { endpoints } from '@ripieno/core';
import {
  getPerformerList,
  removePerformer,
  savePerformer,
} from '../services/concerts/correctPerformers';
import { listPerformanceRecord } from '../services/concerts/performanceRecord';
import { downloadProgramme } from '../services/concerts/printedProgramme';
import { getConcert, listConcerts, listPlayers } from '../services/concerts/readConcerts';
import { fillChairs, saveAssignment, saveSectionOrder } from '../services/concerts/writeChairs';
import {
  createConcert,
  deleteConcert,
  setConcertPublication,
  updateConcert,
} from '../services/concerts/writeConcerts';
import { saveInstrumentation } from '../services/concerts/writeInstrumentation';
import {
  addProgrammeItem,
  orderProgramme,
  removeProgrammeItem,
  updateProgrammeItem,
} from '../services/concerts/writeProgramme';
import { buildSinglePage } from '../services/shared/pagination';
import { bindEndpoint, type Route } from './route';

export const concertRoutes: Route[] = [
  bindEndpoint(endpoints.listConcerts, ({ context, caller, query }) =>
    listConcerts(context, caller, query),
  ),
  bindEndpoint(endpoints.createConcert, ({ context, caller, body }) =>
    createConcert(context, caller, body),
  ),
  bindEndpoint(endpoints.getConcert, ({ context, caller, params }) =>
    getConcert(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.updateConcert, ({ context, caller, params, body }) =>
    updateConcert(context, caller, params.performanceId, body),
  ),
  bindEndpoint(endpoints.deleteConcert, ({ context, caller, params }) =>
    deleteConcert(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.setConcertPublication, ({ context, caller, params, body }) =>
    setConcertPublication(context, caller, params.performanceId, body.isPublic),
  ),

  bindEndpoint(endpoints.addProgrammeItem, ({ context, caller, params, body }) =>
    addProgrammeItem(context, caller, params.performanceId, body),
  ),
  bindEndpoint(endpoints.updateProgrammeItem, ({ context, caller, params, body }) =>
    updateProgrammeItem(context, caller, params, body),
  ),
  bindEndpoint(endpoints.removeProgrammeItem, ({ context, caller, params }) =>
    removeProgrammeItem(context, caller, params),
  ),
  bindEndpoint(endpoints.orderProgramme, ({ context, caller, params, body }) =>
    orderProgramme(context, caller, params.performanceId, body.itemIds),
  ),
  bindEndpoint(endpoints.downloadProgramme, ({ context, caller, params }) =>
    downloadProgramme(context, caller, params.performanceId),
  ),

  bindEndpoint(endpoints.listConcertPlayers, async ({ context, params }) =>
    buildSinglePage(await listPlayers(context, params.performanceId)),
  ),
  bindEndpoint(endpoints.saveInstrumentation, ({ context, caller, params, body }) =>
    saveInstrumentation(context, caller, params.performanceId, body),
  ),
  bindEndpoint(endpoints.fillChairs, ({ context, caller, params, body }) =>
    fillChairs(context, caller, params.performanceId, body.itemId),
  ),
  bindEndpoint(endpoints.assignChair, ({ context, caller, params, body }) =>
    saveAssignment(context, caller, params.performanceId, body),
  ),
  bindEndpoint(endpoints.orderSection, ({ context, caller, params, body }) =>
    saveSectionOrder(context, caller, params.performanceId, body),
  ),

  bindEndpoint(endpoints.getPerformerList, ({ context, caller, params }) =>
    getPerformerList(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.savePerformer, ({ context, caller, params, body }) =>
    savePerformer(context, caller, params, body.part),
  ),
  bindEndpoint(endpoints.removePerformer, ({ context, caller, params }) =>
    removePerformer(context, caller, params),
  ),
  bindEndpoint(endpoints.listPerformanceRecord, ({ context, caller, query }) =>
    listPerformanceRecord(context, caller.userId, query),
  ),
];
