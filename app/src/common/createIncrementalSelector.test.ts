import { createIncrementalSelector } from './createIncrementalSelector';
import { mapInSteps, runSteps } from './steps';

describe('createIncrementalSelector', () => {
  it('keeps the result of a later call when a suspended build finishes', () => {
    const getLabelsInSteps = createIncrementalSelector(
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
