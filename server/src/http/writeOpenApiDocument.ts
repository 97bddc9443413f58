import { writeFile } from 'node:fs/promises';
import { routes } from '../moduleRegistry';
import { generateOpenApiDocument } from './openApiDocument';

await writeFile(new URL('../../openapi.json', import.meta.url), generateOpenApiDocument(routes));
