import { parseDeepLink } from '../../Core/deepLinks';
import { createAccountController } from './createAccountController';
import { createServerAddressController } from './createServerAddressController';
import { createSignInController } from './createSignInController';

export const createSessionController = dependencies => {
  const account = createAccountController(dependencies);
  const serverAddress = createServerAddressController(dependencies);
  const signIn = createSignInController({ ...dependencies, account });

  const loadSession = async () => {
    await account.loadAccount();
    await serverAddress.loadServerUrl();
  };

  const handleLink = async url => {
    const link = parseDeepLink(url, dependencies.services.config.redirectUri);
    if (link?.type === 'signIn') {
      await signIn.completeSignIn(link);
    } else if (link?.type === 'server') {
      serverAddress.proposeServerUrl(link.url);
    }
  };

  return {
    loadSession,
    handleLink,
    signIn: signIn.signIn,
    signInAtAddress: signIn.signInAtAddress,
    cancelSignIn: signIn.cancelSignIn,
    signOut: account.signOut,
    changeServerUrl: serverAddress.changeServerUrl,
    dismissProposedServer: serverAddress.dismissProposedServer,
  };
};
