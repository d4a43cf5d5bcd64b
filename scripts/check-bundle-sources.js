// Usage: node scripts/check-bundle-sources.js EXPORT_DIRECTORY
// Fails if the source map of the iOS or the Android bundle lists a development or test file.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const exportDirectory = process.argv[2];
const readJson = (fileName) => JSON.parse(readFileSync(path.join(exportDirectory, fileName), 'utf8'));

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));

  assert.ok(sources.includes('/app/app.tsx'), `The ${platform} source map does not list /app/app.tsx`);
  assert.deepEqual(forbiddenSources, []);
  console.log(`${platform}: none of the ${sources.length} sources is from dev/, test/ or e2e/`);
}
