import { getLabel } from '../../../src/Core/Forms/labels';

describe('getLabel', () => {
  it('returns the translation when there is one', () => {
    expect(getLabel({ es: 'Hoja', pt: 'Folha' }, 'pt')).toBe('Folha');
  });

  it('falls back to another language when the translation is blank', () => {
    expect(getLabel({ en: 'Leaf', pt: ' ' }, 'pt')).toBe('Leaf');
  });
});
