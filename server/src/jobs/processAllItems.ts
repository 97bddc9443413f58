/**
 * Runs `processItem` for every item in order, so that one organisation's failure does not stop a
 * periodic task for the others. Rethrows the first failure at the end.
 */
export async function processAllItems<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];

  for (const item of items) {
    await processItem(item).catch((error: unknown) => errors.push(error));
  }

  if (errors.length > 0) {
    throw errors[0];
  }
}
