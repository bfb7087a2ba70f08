// Usage: npm run build:functions (the predeploy step in firebase.json)
import { bundleFunctions } from './functions/bundleFunctions';
import { assertDeployableData } from './roads/assertDeployableData';
import { DATA_DIRECTORY } from './roads/dataDirectory';
import { runCommand } from './runCommand';

runCommand(async () => {
  assertDeployableData(DATA_DIRECTORY);
  await bundleFunctions('functions/src/index.ts', 'functions');
});
