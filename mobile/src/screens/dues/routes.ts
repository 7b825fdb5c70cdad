import type { ScreenTable } from '../../navigation/screenTable';
import { DuesAdminScreen } from './DuesAdminScreen';
import { DuesItemScreen } from './DuesItemScreen';
import { MyDuesScreen } from './MyDuesScreen';
import { NewBillScreen } from './NewBillScreen';

export type DuesRoutes = {
  MyDues: { groupId: string };
  DuesAdmin: { groupId: string };
  NewBill: { groupId: string };
  DuesItem: { groupId: string; itemId: string };
};

export const duesScreens: ScreenTable<DuesRoutes> = {
  MyDues: { path: 'groups/:groupId/dues', title: 'My dues', component: MyDuesScreen },
  DuesAdmin: { path: 'groups/:groupId/bills', title: 'Dues', component: DuesAdminScreen },
  NewBill: { path: 'groups/:groupId/bills/new', title: 'New bill', component: NewBillScreen },
  DuesItem: { path: 'groups/:groupId/bills/:itemId', title: 'Bill', component: DuesItemScreen },
};
