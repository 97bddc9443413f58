import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument } from '../http/openApiDocument';
import { routes } from '../moduleRegistry';

await writeFile(new URL('../../openapi.json', import.meta.url), generateOpenApiDocument(routes));
