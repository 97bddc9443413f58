import type { Vehicle } from '@domkrat/core/clients/schemas';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { memoize, once } from 'es-toolkit';
import carModels from './carModels.json';

const MAX_SUGGESTION_COUNT = 6;

const listCarEntries = once(() =>
  Object.entries(carModels).flatMap(([make, { spellings, models }]) =>
    Object.entries(models).map(([model, modelSpellings]) => ({
      name: `${make} ${model}`,
      searchKey: buildSearchKey([make, spellings, model, modelSpellings]),
    })),
  ),
);

/** Returns names such as `Kia Rio` for a query in either alphabet; none once a name is complete. */
export function suggestCarNames(query: string): string[] {
  if (query.trim().length < 2) {
    return [];
  }

  const matchesQuery = createQueryMatcher(query);
  const names = listCarEntries()
    .filter(({ searchKey }) => matchesQuery(searchKey))
    .map(({ name }) => name);

  return names.includes(query) ? [] : names.slice(0, MAX_SUGGESTION_COUNT);
}

/** The make is a known one that `carName` starts with, or else its first word. */
export function splitCarName(carName: string): Pick<Vehicle, 'make' | 'model'> {
  const [firstWord = ''] = carName.split(' ');
  const make =
    Object.keys(carModels).find((knownMake) =>
      `${carName} `.toLowerCase().startsWith(`${knownMake.toLowerCase()} `),
    ) ?? firstWord;

  return { make, model: carName.slice(make.length).trim() };
}

/** Each known make and model in lower case, with its Russian spellings. */
const listSpelledNames = once(() =>
  Object.entries(carModels)
    .flatMap(([make, { spellings, models }]) => Object.entries({ ...models, [make]: spellings }))
    .map(([name, spellings]) => ({ name: name.toLowerCase(), spellings })),
);

/** Builds the search key of `carName` in both alphabets, so that «камри» finds a Camry. */
export const getCarSearchKey = memoize((carName: string) => {
  const paddedName = ` ${carName.toLowerCase()} `;
  const spellings = listSpelledNames()
    .filter(({ name }) => paddedName.includes(` ${name} `))
    .flatMap((entry) => entry.spellings.split(' '));

  return buildSearchKey([carName, ...spellings]);
});
