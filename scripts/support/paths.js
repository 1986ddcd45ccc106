const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

module.exports = { PROJECT_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY };
