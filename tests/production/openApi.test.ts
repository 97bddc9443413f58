import { readFile } from 'node:fs/promises';
import { generateOpenApiDocument } from '@domkrat/server/http/openApiDocument';
import { routes } from '@domkrat/server/moduleRegistry';
import { describe, expect, it } from 'vitest';

const documentText = generateOpenApiDocument(routes);
const operations = Object.values(JSON.parse(documentText).paths).flatMap(Object.values);

describe('openapi.json', () => {
  it('equals the output of npm run generate:openapi', async () => {
    const fileText = await readFile(new URL('../../server/openapi.json', import.meta.url), 'utf8');

    expect(JSON.parse(fileText)).toEqual(JSON.parse(documentText));
  });

  it('has one operation per route', () => {
    expect(operations).toHaveLength(routes.length);
  });

  it('lists the query parameters of each route that declares a query', () => {
    const operationsWithQuery = operations.filter(({ parameters = [] }) =>
      parameters.some((parameter) => parameter.in === 'query'),
    );

    expect(operationsWithQuery).toHaveLength(routes.filter((route) => route.query).length);
  });
});
