const concurrently = require('concurrently');

const { startPreviewServer } = require('../dev/preview/previewServer');
const { SERVER_DIRECTORY } = require('./support/paths');
const {
  checkPortIsFree,
  checkPostgres,
  checkServerPackages,
} = require('./support/prerequisites');
const { waitForHealth } = require('./support/waitForHealth');

const ports = {
  SERVER_PORT: Number(process.env.SERVER_PORT || 5055),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT || 8090),
  RCT_METRO_PORT: Number(process.env.RCT_METRO_PORT || 8081),
};
const serverUrl = `http://localhost:${ports.SERVER_PORT}`;

const SERVER_COMMAND = {
  name: 'server',
  command: '.venv/bin/python -m dev',
  cwd: SERVER_DIRECTORY,
};
const METRO_COMMAND = {
  name: 'metro',
  command: `react-native start --no-interactive --port ${ports.RCT_METRO_PORT}`,
};

const checkPrerequisites = async () => {
  checkServerPackages();
  await checkPostgres();
  await checkPortIsFree('SERVER_PORT', ports.SERVER_PORT);
  await checkPortIsFree('PREVIEW_PORT', ports.PREVIEW_PORT);
};

// The preview does not need the phone's Metro, so a busy port is not fatal.
const isMetroPortFree = () =>
  checkPortIsFree('RCT_METRO_PORT', ports.RCT_METRO_PORT).then(
    () => true,
    error => {
      console.warn(`Metro for phones is not started. ${error.message}`);
      return false;
    },
  );

const printAddresses = (preview, hasMetro) => {
  console.log('\nVereda is running. The logins are in dev/accounts.json.\n');
  console.log(`  App preview   ${preview.url}`);
  console.log(`  Web console   ${serverUrl}/console`);
  if (hasMetro) {
    console.log(`  Metro         http://localhost:${ports.RCT_METRO_PORT}`);
  }
  console.log();
};

const startDevelopment = async () => {
  await checkPrerequisites();
  const hasMetro = await isMetroPortFree();
  const preview = await startPreviewServer({
    port: ports.PREVIEW_PORT,
    getServerUrl: () => serverUrl,
  });
  const { result } = concurrently(
    hasMetro ? [SERVER_COMMAND, METRO_COMMAND] : [SERVER_COMMAND],
    { killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  console.log('Bundling the preview; the first run takes about a minute.');
  await preview.warmUp();
  await waitForHealth(serverUrl, () => false);
  printAddresses(preview, hasMetro);
};

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
