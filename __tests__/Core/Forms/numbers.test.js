import fc from 'fast-check';

import { parseNumber } from '../../../src/Core/Forms/numbers';

describe('parseNumber', () => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 40 ', 40],
    ['−3,25', -3.25],
    [',5', 0.5],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['1.5000', 1.5],
  ])('reads %p as %p', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(['4o', '-', '1e3', '0x10', 'Infinity', '1 2', '1.234,5', '1,234.5'])(
    'returns null for %p, which is not a plain number',
    text => {
      expect(parseNumber(text)).toBeNull();
    },
  );

  it.each(['1.500', '1,500', '-12.345'])(
    'returns null for %p, whose separator may mark thousands',
    text => {
      expect(parseNumber(text)).toBeNull();
    },
  );

  it('returns null when the number cannot be represented exactly', () => {
    expect(parseNumber('12345678901234567890')).toBeNull();
  });

  it('returns null or a finite number for any text', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[-+\d., ]*$/),
    );
    fc.assert(
      fc.property(text, value => {
        const number = parseNumber(value);
        expect(number === null || Number.isFinite(number)).toBe(true);
      }),
    );
  });
});
