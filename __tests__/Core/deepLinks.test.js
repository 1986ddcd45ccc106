import fc from 'fast-check';

import { parseDeepLink } from '../../src/Core/deepLinks';

const REDIRECT_URI = 'org.vereda.app://auth';

describe('parseDeepLink', () => {
  it('keeps a token that contains an unescaped equals sign', () => {
    const link = `${REDIRECT_URI}?state=s&refreshToken=abc==`;
    expect(parseDeepLink(link, REDIRECT_URI).refreshToken).toBe('abc==');
  });

  it('decodes the address of a server link', () => {
    const link = 'org.vereda.app://server?url=https%3A%2F%2Fcampo.example.org';
    expect(parseDeepLink(link, REDIRECT_URI)).toEqual({
      type: 'server',
      url: 'https://campo.example.org',
    });
  });

  it.each([
    `${REDIRECT_URI}x?state=s&refreshToken=r`,
    `${REDIRECT_URI}?state=s`,
    `${REDIRECT_URI}?state=s&state=t&refreshToken=r`,
  ])('returns null for %s', link => {
    expect(parseDeepLink(link, REDIRECT_URI)).toBeNull();
  });

  it('never throws, whatever the query holds', () => {
    const query = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^(state=|refreshToken=|%[0-9A-F]{0,2}|[&=#?a])*$/),
    );
    fc.assert(
      fc.property(query, text => {
        const link = `${REDIRECT_URI}?${text}`;
        expect(() => parseDeepLink(link, REDIRECT_URI)).not.toThrow();
      }),
      { numRuns: 1000 },
    );
  });
});
