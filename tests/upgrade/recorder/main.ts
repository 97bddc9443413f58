import path from 'node:path';
import packageJson from '../../../package.json' with { type: 'json' };
import { RELEASES_DIRECTORY } from '../releaseFixtures';
import { recordFixture } from './recordFixture';

const outputDirectory = path.join(RELEASES_DIRECTORY, packageJson.version);
await recordFixture(outputDirectory);
console.log(`Recorded ${outputDirectory}`);
