import { range } from 'es-toolkit';
import { createIncrementalSelector, diffRows } from './createIncrementalSelector';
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

describe('diffRows', () => {
  const [oil, filter, belt, pump] = ['oil', 'filter', 'belt', 'pump'].map((id) => ({ id }));

  it('finds rows that were inserted between others', () => {
    expect(diffRows([oil, pump], [oil, filter, belt, pump])).toEqual({
      removedRows: [],
      addedRows: [filter, belt],
    });
  });

  it('finds a removed row', () => {
    expect(diffRows([oil, filter, belt], [oil, belt])).toEqual({
      removedRows: [filter],
      addedRows: [],
    });
  });

  it('finds a replaced last row', () => {
    expect(diffRows([oil, filter], [oil, belt])).toEqual({
      removedRows: [filter],
      addedRows: [belt],
    });
  });

  it('returns null for more than 100 added rows', () => {
    expect(
      diffRows(
        [],
        range(101).map((id) => ({ id })),
      ),
    ).toBeNull();
  });
});
