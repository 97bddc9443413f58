import assert from 'node:assert/strict';
import { FAULTS } from './generateRounds';
import { runFaultInjection } from './runFaultInjection';

const seed = Number(process.env.SEED ?? 54);
const { serverTotals, registerTotals, ...counts } = await runFaultInjection(
  { seed, roundCount: 50, faults: FAULTS, repeatCount: 2, killInterval: 2 },
  console.log,
);

console.table({ seed, ...counts });
console.table({ server: serverTotals, register: registerTotals });

assert.deepEqual(counts, { killCount: 25, paymentCount: 1500, lostCount: 0, duplicateCount: 0 });
assert.deepEqual(serverTotals, registerTotals);
