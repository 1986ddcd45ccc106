const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const express = require('express');

const { PROJECT_DIRECTORY } = require('../../scripts/support/paths');

const BUNDLE_PATH = '/dev/preview/index.bundle';
const BUNDLE_URL = `${BUNDLE_PATH}?platform=web&dev=true&lazy=false`;
const DIRECTORIES_BY_ROUTE = {
  '/': 'dev/preview/public',
  '/app-assets': 'assets',
  '/assets/node_modules': 'node_modules',
  '/icon-fonts':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  '/sql.js': 'node_modules/sql.js/dist',
};

// Metro is slow to load, and serving a finished bundle does not need it.
const loadMetro = async () => {
  const metro = require('metro');
  const config = await metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  return { metro, config };
};

/** Bundles the preview once, in development mode, into outputPath. */
const buildBundle = async outputPath => {
  const { metro, config } = await loadMetro();
  await metro.runBuild(config, {
    entry: 'dev/preview/index.js',
    platform: 'web',
    dev: true,
    minify: false,
    out: outputPath,
  });
};

const createMetroMiddleware = async () => {
  const { metro, config } = await loadMetro();
  return (await metro.createConnectMiddleware(config, { watch: true }))
    .middleware;
};

/**
 * Serves the preview on a loopback `port`. With bundleFile it serves that
 * bundle; without, Metro rebuilds the bundle at each page load.
 * getServerUrl() gives the app's default server address.
 */
const startPreviewServer = async ({ port, getServerUrl, bundleFile }) => {
  const app = express();
  app.get('/config.json', (_, response) =>
    response.json({
      serverUrl: getServerUrl(),
      bundleUrl: BUNDLE_URL,
    }),
  );
  for (const [route, directory] of Object.entries(DIRECTORIES_BY_ROUTE)) {
    const root = path.join(PROJECT_DIRECTORY, directory);
    app.use(route, express.static(root, { extensions: ['html'] }));
  }
  if (bundleFile) {
    app.get(BUNDLE_PATH, (_, response) => response.sendFile(bundleFile));
  } else {
    app.use(await createMetroMiddleware());
  }

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://localhost:${server.address().port}`;
  return {
    url,
    warmUp: () =>
      new Promise(resolve =>
        http.get(url + BUNDLE_URL, response => resolve(response.resume())),
      ),
    close: () => server.close().closeAllConnections(),
  };
};

module.exports = { BUNDLE_URL, buildBundle, startPreviewServer };
