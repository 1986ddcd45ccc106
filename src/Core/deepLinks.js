import queryString from 'query-string';

const SERVER_LINK_BASE = 'org.vereda.app://server';

const hasStrings = (query, names) =>
  names.every(name => typeof query[name] === 'string');

/**
 * Returns {type: 'signIn', state, refreshToken}, {type: 'server', url}, or null
 * for any other link. React Native's URL class misreads custom schemes.
 */
export const parseDeepLink = (link, redirectUri) => {
  const { url, query } = queryString.parseUrl(link);
  const base = url.replace(/\/$/, '');
  if (base === redirectUri && hasStrings(query, ['state', 'refreshToken'])) {
    return {
      type: 'signIn',
      state: query.state,
      refreshToken: query.refreshToken,
    };
  }
  if (base === SERVER_LINK_BASE && hasStrings(query, ['url'])) {
    return { type: 'server', url: query.url };
  }
  return null;
};
