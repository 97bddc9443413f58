import { listReturnableCodes } from '@domkrat/core/marking/lineMarking';
import { AdjustableClock } from '@domkrat/dev/AdjustableClock';
import type { EmulatedRegister } from '@domkrat/dev/emulators/fiscalRegister/EmulatedRegister';
import { startFiscalRegisterEmulator } from '@domkrat/dev/emulators/fiscalRegister/startFiscalRegisterEmulator';
import {
  calculatePaidAmount,
  type Receipt,
} from '@domkrat/dev/emulators/fiscalRegister/taskSchemas';
import { difference, sumBy } from 'es-toolkit';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  buildMarkingCode,
  createTestBulkOil,
  createTestTyre,
  OIL_GTIN,
} from '../support/markingFixtures';
import { createProductionOrganisation, startProductionServer } from '../support/productionServer';
import { openTestShift } from '../support/shiftFixtures';
import { requireData, type TestEmployee } from '../support/testClient';
import { generateRounds, type RunOptions } from './generateRounds';
import { runRound } from './runRound';
import { startServerCluster, waitUntil, type ServerCluster } from './serverCluster';

const FLOAT = 500_000;

async function createOpenBarrel(director: TestEmployee) {
  const { id } = await createTestBulkOil(director);
  const marking_code = buildMarkingCode(1, OIL_GTIN);
  return requireData(director.post(`/items/${id}/open-container`, { marking_code }));
}

async function closeShift(cluster: ServerCluster, shiftId: string) {
  const path = `/shifts/${shiftId}`;
  const openShift = await cluster.sendRequest('GET', path);
  await cluster.sendRequest('POST', `${path}/close`, { counted_cash: openShift.expected_cash });

  return waitUntil(async () => {
    const shift = await cluster.sendRequest('GET', path);
    return shift.z_ref !== openShift.z_ref && shift;
  });
}

function sumNetValues(receipts: Receipt[], getValue: (receipt: Receipt) => number) {
  return sumBy(
    receipts,
    (receipt) => getValue(receipt) * (receipt.type.includes('Return') ? -1 : 1),
  );
}

function countMarkedUnits({ items }: Receipt) {
  return items.filter((item) => item.imcParams && item.measurementUnit === 'piece').length;
}

/** Compares the orders that the API confirmed with the receipts that the device stored. */
function compareRecords(orders, shift, { device }: EmulatedRegister) {
  const payments = orders.flatMap((order) => order.payments);
  const pieceLines = orders.flatMap((order) => order.lines).filter(({ unit }) => unit === 'piece');
  const receipts = device.shifts.flatMap((deviceShift) => deviceShift.receipts);
  const registeredIds = receipts.map(
    ({ items }) => items.find((item) => item.type === 'userAttribute').value,
  );
  const expectedIds = payments.map((payment) => payment.fiscal_document_id);
  const lostCount = difference(expectedIds, registeredIds).length;

  return {
    paymentCount: payments.length,
    lostCount,
    duplicateCount: receipts.length - (payments.length - lostCount),
    serverTotals: {
      cash: shift.totals.takings.cash,
      electronically: shift.totals.takings.card + shift.totals.takings.fps,
      cashInTill: shift.expected_cash,
      markedUnitCount: pieceLines.flatMap(listReturnableCodes).length,
      zReportCount: shift.z_ref.split(', ').length,
    },
    registerTotals: {
      cash: sumNetValues(receipts, (receipt) => calculatePaidAmount(receipt, 'cash')),
      electronically: sumNetValues(receipts, (receipt) =>
        calculatePaidAmount(receipt, 'electronically'),
      ),
      cashInTill: device.cashAmount,
      markedUnitCount: sumNetValues(receipts, countMarkedUnits),
      zReportCount: device.shifts.filter((deviceShift) => deviceShift.isClosed).length,
    },
  };
}

/** Runs one cash shift on the production build while the register fails and the server is killed. */
export async function runFaultInjection(options: RunOptions, logProgress?: (line: string) => void) {
  const registerClock = new AdjustableClock();
  const emulator = await startFiscalRegisterEmulator(registerClock);
  const server = await startProductionServer();

  try {
    const { orgId, director } = await createProductionOrganisation(server);
    const registerUrl = emulator.addRegister(orgId, 'Europe/Moscow');
    await server.runCli('set-fiscal-register', `--org-id=${orgId}`, `--url=${registerUrl}`);

    const { client, vehicle } = await createTestClientWithVehicle(director);
    const shift = await openTestShift(director, FLOAT);
    let lastSerialNumber = 0;
    const context = {
      cluster: await startServerCluster(server, director.tokens.access_token),
      register: emulator.getRegister(orgId),
      registerClock,
      orderOwner: { client_id: client.id, vehicle_id: vehicle.id },
      tyre: await createTestTyre(director),
      bulkOil: await createOpenBarrel(director),
      generateSerialNumber: () => ++lastSerialNumber,
    };

    const rounds = generateRounds(options);
    const orders = [];
    for (const round of rounds) {
      orders.push(...(await runRound(context, round)));
      logProgress?.(
        `${orders.length} orders; fault: ${round.fault}; SIGKILL: ${round.killPhase ?? 'none'}`,
      );
    }

    return {
      killCount: rounds.filter((round) => round.killPhase).length,
      ...compareRecords(orders, await closeShift(context.cluster, shift.id), context.register),
    };
  } finally {
    await server.stop();
    await emulator.stop();
  }
}
