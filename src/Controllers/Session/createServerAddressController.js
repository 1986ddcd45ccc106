import {
  findSetting,
  saveSetting,
} from '../../Core/Database/settingRepository';
import { parseServerUrl } from '../../Core/serverUrl';
import { updateSession } from '../../Redux/sessionSlice';

export const createServerAddressController = ({
  services: { config },
  store,
  database,
}) => {
  const loadServerUrl = async () => {
    const serverUrl =
      (await findSetting(database, 'serverUrl')) ?? config.defaultServerUrl;
    store.dispatch(updateSession({ serverUrl }));
  };

  /** Sets where to sign in. Resolves to null, or to 'invalid' or 'insecure'. */
  const changeServerUrl = async text => {
    const { serverUrl, error } = parseServerUrl(text, config);
    if (error) {
      return error;
    }
    await database.transaction(executor =>
      saveSetting(executor, 'serverUrl', serverUrl),
    );
    store.dispatch(
      updateSession({
        serverUrl,
        proposedServerUrl: null,
        signInStatus: 'idle',
      }),
    );
    return null;
  };

  /** Anyone can write such a link, so the address waits for the user's confirmation. */
  const proposeServerUrl = text => {
    const { serverUrl } = parseServerUrl(text, config);
    if (serverUrl && store.getState().session.account === null) {
      store.dispatch(updateSession({ proposedServerUrl: serverUrl }));
    }
  };

  const dismissProposedServer = () => {
    store.dispatch(updateSession({ proposedServerUrl: null }));
  };

  return {
    loadServerUrl,
    changeServerUrl,
    proposeServerUrl,
    dismissProposedServer,
  };
};
