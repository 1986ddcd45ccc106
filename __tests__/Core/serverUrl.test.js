import { parseServerUrl } from '../../src/Core/serverUrl';

const RELEASE_CONFIG = { allowsInsecureServer: false };

describe('parseServerUrl', () => {
  it.each([
    [' Campo.Example.org ', 'https://campo.example.org'],
    ['https://campo.example.org/', 'https://campo.example.org'],
    ['campo.example.org:8443/Vereda', 'https://campo.example.org:8443/Vereda'],
    ['https://campo.example.org/console/projects', 'https://campo.example.org'],
    ['console.example.org', 'https://console.example.org'],
  ])('reads %p as %p', (text, serverUrl) => {
    expect(parseServerUrl(text, RELEASE_CONFIG)).toEqual({ serverUrl });
  });

  it.each(['', 'two words', 'ftp://example.org', 'https://a.org@example.org'])(
    'reports %p as invalid',
    text => {
      expect(parseServerUrl(text, RELEASE_CONFIG).error).toBe('invalid');
    },
  );

  it('refuses plain HTTP in a release build', () => {
    const { error } = parseServerUrl('http://example.org', RELEASE_CONFIG);
    expect(error).toBe('insecure');
  });
});
