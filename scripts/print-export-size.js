// Usage: node scripts/print-export-size.js EXPORT_DIRECTORY
const { readdirSync, statSync } = require('node:fs');
const path = require('node:path');

const TARGET_MEGABYTES = 5.2;

const exportDirectory = process.argv[2];
const byteCount = readdirSync(exportDirectory, { recursive: true })
  .map((fileName) => statSync(path.join(exportDirectory, fileName)))
  .filter((stats) => stats.isFile())
  .reduce((total, stats) => total + stats.size, 0);

console.log(`Bytecode plus assets: ${(byteCount / 1e6).toFixed(2)} MB (target ${TARGET_MEGABYTES})`);
