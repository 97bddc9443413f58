import fc from 'fast-check';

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
] as const;

/** An order with a prepayment gets two payments and two receipts. */
function createSaleArbitrary(hasPrepayment: boolean) {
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
    hasPrepayment: fc.constant(hasPrepayment),
  });
}

export interface RunOptions {
  seed: number;
  roundCount: number;
  paymentsPerRound: number;
  /** The server is killed in every nth round. */
  killInterval: number;
}

function getKillPhase(roundIndex: number, killInterval: number) {
  if (roundIndex % killInterval !== 0) return null;
  return (roundIndex / killInterval) % 2 === 0 ? 'registration' : 'payment';
}

export function generateRounds({ seed, roundCount, paymentsPerRound, killInterval }: RunOptions) {
  const prepaymentCount = Math.floor(paymentsPerRound / 4);
  const saleArbitraries = Array.from({ length: paymentsPerRound - prepaymentCount }, (_, index) =>
    createSaleArbitrary(index < prepaymentCount),
  );

  return fc
    .sample(fc.tuple(...saleArbitraries), { seed, numRuns: roundCount, unbiased: true })
    .map((sales, index) => ({
      sales,
      fault: FAULTS[index % FAULTS.length],
      killPhase: getKillPhase(index, killInterval),
    }));
}

export type Round = ReturnType<typeof generateRounds>[number];
export type Sale = Round['sales'][number];
