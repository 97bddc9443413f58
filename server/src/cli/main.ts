import { exitWithError } from '../logger';
import { runCli } from './runCli';

runCli(process.argv.slice(2), process.env)
  .then((output) => console.log(JSON.stringify(output, null, 2)))
  .catch(exitWithError);
