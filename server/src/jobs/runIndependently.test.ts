import { describe, expect, it, vi } from 'vitest';
import { runIndependently } from './runIndependently';

describe('runIndependently', () => {
  it('processes the remaining items before it rethrows a failure', async () => {
    const processItem = vi
      .fn()
      .mockRejectedValueOnce(new Error('Lock timeout'))
      .mockResolvedValue(undefined);

    await expect(runIndependently(['first', 'second'], processItem)).rejects.toThrow(
      'Lock timeout',
    );

    expect(processItem).toHaveBeenLastCalledWith('second');
  });
});
