const {
  createConfig,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
} = require('./e2e/support/createConfig');

module.exports = createConfig({
  projects: [
    {
      name: 'app',
      testDir: 'e2e/app',
      dependencies: ['bundle'],
      use: { viewport: PHONE_VIEWPORT },
    },
    {
      name: 'console',
      testDir: 'e2e/console',
      use: { viewport: DESKTOP_VIEWPORT },
    },
  ],
});
