import { runCommand } from '../../dev/runner/runCommand';
import { indexes } from '../../firestore.indexes.json';
import { getIndexName } from '../support/firestore/indexRules';
import { readUsedIndexNames } from '../support/firestore/usedIndexes';

// Runs after the backend tests, which record the indexes that their queries use.
runCommand(async () => {
  const usedNames = new Set(readUsedIndexNames());
  const unusedNames = indexes.map(getIndexName).filter((name) => !usedNames.has(name));
  if (unusedNames.length > 0) {
    throw new Error(`No backend test runs a query that uses:\n${unusedNames.join('\n')}`);
  }
  console.log(`The backend tests use all ${indexes.length} composite indexes`);
});
