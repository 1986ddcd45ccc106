// Usage: node scripts/buildPreview.js OUTPUT_FILE
const { buildBundle } = require('../dev/preview/previewServer');

buildBundle(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exit(1);
});
