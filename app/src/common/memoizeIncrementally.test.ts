import { memoizeIncrementally } from './memoizeIncrementally';
import { mapInSteps, runSteps } from './steps';

describe('memoizeIncrementally', () => {
  it('keeps the result of a later call when a suspended build finishes', () => {
    const getLabelsInSteps = memoizeIncrementally(
      (numbers: number[]) => mapInSteps(numbers, String),
      () => null,
    );
    const suspendedBuild = getLabelsInSteps([1]);
    suspendedBuild.next();
    const laterSource = [2];
    const laterResult = runSteps(getLabelsInSteps(laterSource));

    runSteps(suspendedBuild);

    expect(runSteps(getLabelsInSteps(laterSource))).toBe(laterResult);
  });
});
