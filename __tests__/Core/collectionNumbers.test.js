import { incrementCollectionNumber } from '../../src/Core/collectionNumbers';

describe('incrementCollectionNumber', () => {
  it.each([
    ['JG-099', 'JG-100'],
    ['2027-007b', '2027-008b'],
    ['9', '10'],
    ['s.n.', ''],
  ])('follows %p with %p', (previousNumber, expected) => {
    expect(incrementCollectionNumber(previousNumber)).toBe(expected);
  });
});
