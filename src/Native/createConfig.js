import { TurboModuleRegistry } from 'react-native';
import { defaultServerUrl } from '../../app.json';

const DEVELOPMENT_SERVER_PORT = 5055;

/** The development server runs on the computer that serves the debug bundle. */
const getDevelopmentServerUrl = () => {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_SERVER_PORT}`;
};

export const createConfig = () => ({
  defaultServerUrl: __DEV__ ? getDevelopmentServerUrl() : defaultServerUrl,
  redirectUri: 'org.vereda.app://auth',
  allowsInsecureServer: __DEV__,
});
