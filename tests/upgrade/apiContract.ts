import { generateOpenApiDocument } from '@domkrat/server/http/openApiDocument';
import { routes } from '@domkrat/server/moduleRegistry';
import { uniq } from 'es-toolkit';

interface Field {
  /** Such as `body.lines[].qty`. */
  path: string;
  isRequired: boolean;
}

const { paths, components } = JSON.parse(generateOpenApiDocument(routes));

/** Tags a member of a discriminated union, as in `body.pattern(weekly)`. */
function getAlternativePath(alternative, path: string) {
  const discriminator = Object.values(alternative.properties ?? {}).find(
    (property) => property.enum?.length === 1,
  );
  return discriminator ? `${path}(${discriminator.enum[0]})` : path;
}

/** Lists the fields of a JSON schema, nested ones included. */
function listFields(schema, path: string): Field[] {
  if (!schema) {
    return [];
  }
  if (schema.$ref) {
    return listFields(components.schemas[schema.$ref.split('/').at(-1)], path);
  }

  const alternatives = schema.oneOf ?? schema.anyOf ?? [];
  return [
    ...alternatives.flatMap((member) => listFields(member, getAlternativePath(member, path))),
    ...(schema.allOf ?? []).flatMap((member) => listFields(member, path)),
    ...listFields(schema.items ?? schema.additionalProperties, `${path}[]`),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) => [
      { path: `${path}.${name}`, isRequired: schema.required?.includes(name) ?? false },
      ...listFields(property, `${path}.${name}`),
    ]),
  ];
}

function listPaths(fields: Field[]) {
  return uniq(fields.map((field) => field.path));
}

function getRouteContract({ parameters = [], requestBody, responses }) {
  const requestFields = [
    ...parameters.map((parameter) => ({
      path: `${parameter.in}.${parameter.name}`,
      isRequired: parameter.required,
    })),
    ...listFields(requestBody?.content['application/json']?.schema, 'body'),
  ];

  return {
    requestFields: listPaths(requestFields),
    requiredFields: listPaths(requestFields.filter((field) => field.isRequired)),
    responseFields: listPaths(
      listFields(responses[200]?.content?.['application/json']?.schema, ''),
    ),
  };
}

/** Returns the field paths of each route of the current code, by `METHOD /path`. */
export function getApiContract() {
  const entries = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      getRouteContract(operation),
    ]),
  );
  return Object.fromEntries(entries);
}
