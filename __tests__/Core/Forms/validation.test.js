import {
  findAnswerError,
  findPlantErrors,
} from '../../../src/Core/Forms/validation';
import { MAX_TEXT_LENGTH } from '../../../src/Core/limits';

describe('findAnswerError', () => {
  it.each([
    ['text', '  '],
    ['multi', []],
    ['bool', null],
    ['date', undefined],
  ])('reports a required %s question with the value %p', (type, value) => {
    expect(findAnswerError({ type, required: true }, value)).toEqual({
      code: 'required',
    });
  });

  it.each([
    ['bool', false],
    ['number', '0'],
  ])('accepts a required %s question with the value %p', (type, value) => {
    expect(findAnswerError({ type, required: true }, value)).toBeNull();
  });

  it.each([
    ['4o', { code: 'notNumber' }],
    ['1.500', { code: 'ambiguousNumber' }],
    ['2,5', { code: 'notWholeNumber' }],
    ['0', { code: 'belowMinimum', minimum: 1 }],
    ['31', { code: 'aboveMaximum', maximum: 30 }],
    ['30', null],
  ])('checks %p against a whole number from 1 to 30', (value, expected) => {
    const question = {
      type: 'number',
      minimum: 1,
      maximum: 30,
      wholeNumber: true,
    };
    expect(findAnswerError(question, value)).toEqual(expected);
  });

  it('reports a text past the length limit', () => {
    const text = 'a'.repeat(MAX_TEXT_LENGTH + 1);
    expect(findAnswerError({ type: 'text' }, text).code).toBe('tooLong');
  });
});

describe('findPlantErrors', () => {
  it('requires a permit number when the specimen was collected', () => {
    expect(findPlantErrors({ collected: true, permitNumber: ' ' })).toEqual({
      permitNumber: { code: 'required' },
    });
  });

  it('accepts an observation without a permit number', () => {
    expect(findPlantErrors({ collected: false, permitNumber: '' })).toEqual({});
  });
});
