// Restates the pay rules in integer arithmetic. It shares no code with the product.

export function roundRatio(amount: number, numerator: number, denominator: number) {
  const [dividend, divisor] = [numerator, denominator].map((value) =>
    BigInt(Math.round(value * 1000)),
  );
  return Number((2n * BigInt(amount) * dividend + divisor) / (2n * divisor));
}

function subtractReturned(amount: number, line) {
  return amount - roundRatio(amount, line.returned_qty, line.qty);
}

/** Gives each kopeck that rounding down leaves to the share with the next largest remainder. */
function splitAmount(amount: number, shares) {
  const products = shares.map(({ share_pct }) => amount * Math.round(share_pct * 100));
  const parts = products.map((product) => Math.floor(product / 10_000));
  const remainingAmount = amount - parts.reduce((sum, part) => sum + part, 0);

  [...parts.keys()]
    .sort((first, second) => (products[second] % 10_000) - (products[first] % 10_000))
    .slice(0, remainingAmount)
    .forEach((index) => parts[index]++);
  return parts;
}

function listMechanicIds(order): string[] {
  const ids = order.lines.flatMap((line) => line.mechanic_shares.map((share) => share.employee_id));
  return ids.length > 0 ? [...new Set<string>(ids)] : [order.mechanic_id];
}

function calculateServicePay(order, line, employee) {
  const shareIndex = line.mechanic_shares.findIndex((share) => share.employee_id === employee.id);
  if (shareIndex < 0) return 0;

  const lineAmount = order.kind === 'warranty' ? roundRatio(line.price, line.qty, 1) : line.total;
  return roundRatio(
    splitAmount(lineAmount, line.mechanic_shares)[shareIndex],
    employee.service_rate_pct,
    100,
  );
}

function calculatePromoPay(order, line, employee, promoPercent: number) {
  const recipientIds = line.mechanic_id ? [line.mechanic_id] : listMechanicIds(order);
  const isOnlyRecipient = recipientIds.length === 1 && recipientIds[0] === employee.id;

  return isOnlyRecipient ? roundRatio(line.total, promoPercent, 100) : 0;
}

/** Returns what the closed `orders` owe `employee`, if no rate has changed since their handover. */
export function recalculatePay(orders, employee, items) {
  let pay = 0;

  for (const order of orders.filter(
    ({ status, kind }) => status === 'closed' && kind !== 'imported',
  )) {
    const originalOrder = orders.find(({ id }) => id === order.original_order_id);
    if (order.is_mechanic_fault && listMechanicIds(originalOrder).includes(employee.id)) continue;

    let turnover = 0;
    for (const line of order.lines) {
      const linePay =
        line.kind === 'service'
          ? calculateServicePay(order, line, employee)
          : calculatePromoPay(
              order,
              line,
              employee,
              items.find(({ id }) => id === line.item_id)?.promo_pct ?? 0,
            );
      pay += subtractReturned(linePay, line);
      turnover += subtractReturned(line.total, line);
    }
    if (order.advisor_id === employee.id)
      pay += roundRatio(turnover, employee.turnover_rate_pct, 100);
  }
  return pay;
}
