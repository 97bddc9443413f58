import { describe, expect, it, vi } from 'vitest';
import { processAllItems } from './processAllItems';

describe('processAllItems', () => {
  it('processes the remaining items before it rethrows a failure', async () => {
    const processItem = vi
      .fn()
      .mockRejectedValueOnce(new Error('Lock timeout'))
      .mockResolvedValue(undefined);

    await expect(processAllItems(['first', 'second'], processItem)).rejects.toThrow('Lock timeout');

    expect(processItem).toHaveBeenLastCalledWith('second');
  });
});
