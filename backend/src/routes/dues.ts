import { endpoints } from '@ripieno/core';
import { createBill, extendBill } from '../services/dues/billing';
import { changeCharges } from '../services/dues/changeCharges';
import { correctItem } from '../services/dues/correctItem';
import { exportDues } from '../services/dues/exportDues';
import { listChargeHistory } from '../services/dues/history';
import { savePaymentInstructions } from '../services/dues/paymentInstructions';
import { listCharges, listMyDues } from '../services/dues/readCharges';
import { sendDuesReminders } from '../services/dues/reminders';
import { getDuesReport } from '../services/dues/report';
import { bindEndpoint, type Route } from './route';

export const duesRoutes: Route[] = [
  bindEndpoint(endpoints.listMyDues, ({ context, caller }) => listMyDues(context, caller.userId)),
  bindEndpoint(endpoints.listChargeHistory, ({ context, caller, params }) =>
    listChargeHistory(context, caller.userId, params.chargeId),
  ),
  bindEndpoint(endpoints.listCharges, ({ context, caller, query }) =>
    listCharges(context, caller, query),
  ),
  bindEndpoint(endpoints.createBill, ({ context, caller, body }) =>
    createBill(context, caller, body),
  ),
  bindEndpoint(endpoints.extendBill, ({ context, caller, params, body }) =>
    extendBill(context, caller, params.itemId, body),
  ),
  bindEndpoint(endpoints.changeCharges, ({ context, caller, params, body }) =>
    changeCharges(context, caller, params.itemId, body),
  ),
  bindEndpoint(endpoints.correctDuesItem, ({ context, caller, params, body }) =>
    correctItem(context, caller, params.itemId, body),
  ),
  bindEndpoint(endpoints.getDuesReport, ({ context, caller }) => getDuesReport(context, caller)),
  bindEndpoint(endpoints.sendDuesReminders, ({ context, caller, body }) =>
    sendDuesReminders(context, caller, body.itemId),
  ),
  bindEndpoint(endpoints.savePaymentInstructions, ({ context, caller, body }) =>
    savePaymentInstructions(context, caller, body.paymentInstructions),
  ),
  bindEndpoint(endpoints.exportDues, ({ context, caller, query }) =>
    exportDues(context, caller, query.table),
  ),
];
