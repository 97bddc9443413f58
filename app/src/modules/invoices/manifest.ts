import { ACCOUNT_VIEW_PERMISSIONS } from '@domkrat/core/balances/schemas';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { invoiceCodeMessages } from './model/codeMessages';
import { invoiceActionDescriptions } from './model/invoiceActionDescriptions';
import { BankStatementScreen } from './screens/BankStatementScreen';
import { BankTransferScreen } from './screens/BankTransferScreen';
import { ClientAccountScreen } from './screens/ClientAccountScreen';
import { ClientDebtsScreen } from './screens/ClientDebtsScreen';
import { DebtsScreen } from './screens/DebtsScreen';
import { InvoiceScreen } from './screens/InvoiceScreen';
import { NewInvoiceScreen } from './screens/NewInvoiceScreen';
import { ReconciliationScreen } from './screens/ReconciliationScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Debts: undefined;
    ClientDebts: { clientId: string };
    ClientAccount: { clientId: string };
    Reconciliation: { clientId: string };
    NewInvoice: { clientId: string };
    Invoice: { invoiceId: string };
    BankTransfer: { transferId: string };
    BankStatement: undefined;
  }
}

const permission = ACCOUNT_VIEW_PERMISSIONS;

export const invoiceManifest = {
  screens: [
    {
      name: 'Debts',
      component: DebtsScreen,
      path: 'instalments',
      menuEntry: { group: 'money', position: 30, title: 'Долги', icon: ClockCountdownIcon },
    },
    { name: 'ClientDebts', component: ClientDebtsScreen, path: 'debts/:clientId' },
    {
      name: 'ClientAccount',
      component: ClientAccountScreen,
      path: 'account/:clientId',
      permission,
    },
    {
      name: 'Reconciliation',
      component: ReconciliationScreen,
      path: 'reconciliation/:clientId',
      permission,
    },
    {
      name: 'NewInvoice',
      component: NewInvoiceScreen,
      path: 'new-invoice/:clientId',
      permission: 'invoices.manage',
    },
    { name: 'Invoice', component: InvoiceScreen, path: 'invoice/:invoiceId', permission },
    {
      name: 'BankTransfer',
      component: BankTransferScreen,
      path: 'bank-transfer/:transferId',
      permission,
    },
    {
      name: 'BankStatement',
      component: BankStatementScreen,
      path: 'bank-statement',
      permission: 'invoices.manage',
      menuEntry: { group: 'money', position: 35, title: 'Выписка банка', icon: BankIcon },
    },
  ],
  codeMessages: invoiceCodeMessages,
  actionDescriptions: invoiceActionDescriptions,
} satisfies ModuleManifest;
