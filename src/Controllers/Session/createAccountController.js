import { refreshTokens, revokeSession } from '../../API/authApi';
import {
  deleteAccountData,
  findAccount,
  saveAccount,
} from '../../Core/Database/accountRepository';
import { countItems } from '../../Core/Database/outboxRepository';
import { saveSetting } from '../../Core/Database/settingRepository';
import { updateSession } from '../../Redux/sessionSlice';

// User ids are UUIDs, so they identify an account also when its server has moved.
const isSameAccount = (first, second) => first?.userId === second?.userId;

/** Keeps the rule that the phone's data belongs to one account. */
export const createAccountController = ({
  store,
  database,
  httpClient,
  credentials,
  autosaver,
  forms,
  media,
  sender,
}) => {
  /** Best effort: offline, the tokens are still erased and nobody holds them. */
  const revokeQuietly = session =>
    refreshTokens(httpClient, session)
      .then(tokens => revokeSession(httpClient, { ...session, ...tokens }))
      .catch(() => {});

  const eraseAccountData = () => {
    credentials.abortRefresh();
    return sender.runWhilePaused(async () => {
      await media.releaseAll();
      await autosaver.discardPendingWrites();
      const mediaIds = await database.transaction(deleteAccountData);
      store.dispatch(updateSession({ account: null, isExpired: false }));
      await media.removeFiles(mediaIds);
      await credentials.removeSession();
    });
  };

  const loadOwnSession = async account => {
    await credentials.loadSession();
    // Keystore entries outlive an uninstall on iOS, and an interrupted sign-out.
    if (!isSameAccount(account, credentials.findSession())) {
      await credentials.removeSession();
    }
  };

  const loadAccount = async () => {
    const account = await findAccount(database);
    // Unreadable tokens must not lock the data away: a new sign-in replaces them.
    await loadOwnSession(account).catch(() => {});
    const isExpired = account !== null && credentials.findSession() === null;
    store.dispatch(updateSession({ account, isExpired }));
  };

  /** Resolves to false, and changes nothing, if another account has unsent items. */
  const activateSession = async session => {
    const previousAccount = await findAccount(database);
    const isReturning = isSameAccount(previousAccount, session);
    if (previousAccount && !isReturning) {
      if ((await countItems(database)) > 0) {
        await revokeQuietly(session);
        return false;
      }
      await eraseAccountData();
    }
    await credentials.saveSession(session);
    if (!isReturning) {
      await forms.downloadForms();
    }
    const { userId, displayName, serverUrl } = session;
    const account = { userId, displayName, serverUrl };
    await database.transaction(async executor => {
      await saveAccount(executor, account);
      await saveSetting(executor, 'serverUrl', serverUrl);
    });
    store.dispatch(updateSession({ account, serverUrl, isExpired: false }));
    return true;
  };

  /** Erases unsent items too: the screen asks for confirmation first. */
  const signOut = async () => {
    const session = credentials.findSession();
    await eraseAccountData();
    store.dispatch(updateSession({ signInStatus: 'idle' }));
    if (session) {
      await revokeQuietly(session);
    }
  };

  return { loadAccount, activateSession, signOut };
};
