import { range } from 'es-toolkit';
import fc from 'fast-check';
import { SCENARIOS } from './scenarios';

/** Modes of the register emulator, and two faults that are not modes. */
export const FAULTS = [
  'unreachable',
  'response_lost',
  'paper_ends',
  'queue_blocked',
  'shift_expired',
  'device_disconnects',
  'request_records_lost',
  'no_paper',
  'pending',
  'number_only',
  'short_documents',
  'unknown_error',
  'marking_unavailable',
] as const;

function createSaleArbitrary(runScenario: (typeof SCENARIOS)[number]) {
  const lineArbitrary = fc.record({
    kind: fc.constantFrom('service', 'goods'),
    name: fc.constantFrom('Замена масла', 'Фильтр «MANN» — W712/95', 'Диагностика 🔧'),
    qty: fc.integer({ min: 5, max: 60 }).map((tenths) => tenths / 10),
    price: fc.integer({ min: 10_000, max: 900_000 }),
    discount_pct: fc.constantFrom(0, 5, 7.5),
  });

  return fc.record({
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
    method: fc.constantFrom('cash', 'card', 'fps'),
    runScenario: fc.constant(runScenario),
  });
}

export interface RunOptions {
  seed: number;
  roundCount: number;
  /** The rounds cycle through these. */
  faults: readonly (typeof FAULTS)[number][];
  /** How often a round runs each scenario. */
  repeatCount: number;
  /** The server is killed in every nth round. */
  killInterval: number;
}

function getKillPhase(roundIndex: number, killInterval: number) {
  if (roundIndex % killInterval !== 0) return null;
  return (roundIndex / killInterval) % 2 === 0 ? 'registration' : 'payment';
}

export function generateRounds(options: RunOptions) {
  const { seed, roundCount, faults, repeatCount, killInterval } = options;
  const saleArbitraries = range(repeatCount).flatMap(() => SCENARIOS.map(createSaleArbitrary));

  return fc
    .sample(fc.tuple(...saleArbitraries), { seed, numRuns: roundCount, unbiased: true })
    .map((sales, index) => ({
      sales,
      fault: faults[index % faults.length],
      killPhase: getKillPhase(index, killInterval),
    }));
}

export type Round = ReturnType<typeof generateRounds>[number];
