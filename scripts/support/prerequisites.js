const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');

const which = require('which');

const { PYTHON_PATH } = require('./paths');
const { queryDatabase } = require('./postgres');

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const findChromium = () =>
  (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);

// Each check throws an error whose message is one line with the remedy.

const checkChromium = () => {
  if (!findChromium()) {
    throw new Error(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
};

const checkServerPackages = () => {
  if (spawnSync(PYTHON_PATH, ['-c', 'import flask, pytest']).status !== 0) {
    throw new Error(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
};

const checkPostgres = async () => {
  try {
    await queryDatabase('postgres', 'SELECT 1');
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}): ` +
        'start it, or set DATABASE_URL to a server and role that can create databases.',
    );
  }
};

const checkPortIsFree = async (variableName, port) => {
  const server = net.createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}): free it, or set ${variableName} to another port.`,
    );
  }
  await once(server.close(), 'close');
};

const checkVariables = names => {
  const missingNames = names.filter(name => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(', ')}; see docs/development.md.`);
  }
};

const checkPrograms = names => {
  const missingNames = names.filter(
    name => !which.sync(name, { nothrow: true }),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Put ${missingNames.join(', ')} on PATH; see docs/development.md.`,
    );
  }
};

module.exports = {
  checkChromium,
  checkPortIsFree,
  checkPostgres,
  checkPrograms,
  checkServerPackages,
  checkVariables,
  findChromium,
};
