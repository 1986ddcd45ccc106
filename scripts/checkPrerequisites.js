// Usage: node scripts/checkPrerequisites.js NAME...
const {
  checkChromium,
  checkPostgres,
  checkPrograms,
  checkServerPackages,
  checkVariables,
} = require('./support/prerequisites');

const INTEGRATION_VARIABLES = [
  'REDIS_URL',
  'S3_ENDPOINT_URL',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
];
const INTEGRATION_PROGRAMS = [
  'initdb',
  'minio',
  'nginx',
  'openssl',
  'pg_dump',
  'pg_isready',
  'pg_restore',
  'postgres',
  'prlimit',
  'rclone',
  'redis-server',
  'setsid',
];

const CHECKS_BY_NAME = {
  chromium: checkChromium,
  integration: () => checkVariables(INTEGRATION_VARIABLES),
  postgres: checkPostgres,
  programs: () => checkPrograms(INTEGRATION_PROGRAMS),
  python: checkServerPackages,
};

const runChecks = async names => {
  for (const name of names) {
    await CHECKS_BY_NAME[name]();
  }
};

runChecks(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
