// Fails unless the exported iOS and Android bundles hold app code and nothing from dev/ or tests.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const [outputDirectory] = process.argv.slice(2);
const readJson = (filePath) => JSON.parse(readFileSync(path.join(outputDirectory, filePath)));

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const sourcePaths = readJson(`${bundle}.map`).sources.map((source) =>
    source.replace(process.cwd(), '')
  );
  assert.ok(sourcePaths.includes('/App.js'), `The ${platform} bundle lacks App.js`);
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => /^\/(dev|test|e2e|server)\//.test(sourcePath)),
    []
  );

  const sizeMb = statSync(path.join(outputDirectory, bundle)).size / 2 ** 20;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB, ${sourcePaths.length} modules, none from dev/`
  );
}
