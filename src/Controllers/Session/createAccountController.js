import { refreshTokens, revokeSession } from '../../API/authApi';
import {
  deleteAccountData,
  findAccount,
  saveAccount,
} from '../../Core/Database/accountRepository';
import { countUnsent } from '../../Core/Database/outboxRepository';
import { updateSession } from '../../Redux/sessionSlice';

const isSameAccount = (first, second) =>
  first?.userId === second?.userId && first?.serverUrl === second?.serverUrl;

/** Keeps the rule that the phone's data belongs to one account on one server. */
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

  const eraseAccountData = () =>
    sender.runWhilePaused(async () => {
      await media.releaseAll();
      await autosaver.discardPendingWrites();
      const mediaIds = await database.transaction(deleteAccountData);
      store.dispatch(updateSession({ account: null, isExpired: false }));
      await media.removeFiles(mediaIds);
      await credentials.removeSession();
    });

  const loadAccount = async () => {
    const account = await findAccount(database);
    await credentials.loadSession();
    // Keystore entries outlive an uninstall on iOS, and an interrupted sign-out.
    if (!isSameAccount(account, credentials.findSession())) {
      await credentials.removeSession();
    }
    const isExpired = account !== null && credentials.findSession() === null;
    store.dispatch(updateSession({ account, isExpired }));
  };

  /** Resolves to false, and changes nothing, if another account has unsent items. */
  const activateSession = async session => {
    const previousAccount = await findAccount(database);
    const isReturning = isSameAccount(previousAccount, session);
    if (previousAccount && !isReturning) {
      const { itemCount } = await countUnsent(database);
      if (itemCount > 0) {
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
    await database.transaction(executor => saveAccount(executor, account));
    store.dispatch(updateSession({ account, isExpired: false }));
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
