// Pure functions over a form definition. None of them mutates its arguments.

const FALLBACK_LANGUAGES = ['es', 'en', 'pt'];

export const isChoiceQuestion = ({ type }) =>
  type === 'single' || type === 'multi';

export const canBeInformantCode = ({ type }) =>
  type === 'text' || type === 'number';

export const getConditions = question => question.visibleWhen?.conditions ?? [];

export const hasText = (textMap, language) =>
  Boolean(textMap?.[language]?.trim());

export const getLabel = (textMap, language) =>
  textMap?.[
    [language, ...FALLBACK_LANGUAGES].find(code => hasText(textMap, code))
  ] ?? '';

export const listMissingLanguages = (requiredTextMaps, optionalTextMaps) => {
  const textMaps = [
    ...requiredTextMaps,
    ...optionalTextMaps.filter(map => getLabel(map)),
  ];
  return FALLBACK_LANGUAGES.filter(language =>
    textMaps.some(map => !hasText(map, language)),
  );
};

export const listMissingQuestionLanguages = question => {
  const options = isChoiceQuestion(question) ? question.options : [];
  return listMissingLanguages(
    [question.label, ...options.map(option => option.label)],
    [question.hint, question.section],
  );
};

export const createId = prefix => {
  const [randomValue] = crypto.getRandomValues(new BigUint64Array(1));
  return `${prefix}_${randomValue.toString(36)}`;
};

export const createOption = (label = {}) => ({ id: createId('o'), label });

export const createQuestion = () => ({
  id: createId('q'),
  type: 'text',
  label: {},
  required: false,
  options: [],
  hint: null,
  section: null,
  minimum: null,
  maximum: null,
  wholeNumber: false,
  visibleWhen: null,
});

export const moveItem = (items, fromIndex, toIndex) =>
  items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]);

/** Parses one option per line. Tab-separated columns are in the order of `languages`. */
export const parseOptionLines = (text, languages) =>
  text
    .split('\n')
    .filter(line => line.trim())
    .map(line => {
      const columns = line.split('\t');
      return createOption(
        Object.fromEntries(
          languages.map((code, index) => [code, columns[index]?.trim() ?? '']),
        ),
      );
    });

const isValueCompatible = (value, source) => {
  if (isChoiceQuestion(source)) {
    return source.options.some(option => option.id === value);
  }
  if (source.type === 'date') {
    return /^\d{4}-\d{2}-\d{2}$/.test(value);
  }
  return (
    typeof value ===
    { text: 'string', number: 'number', bool: 'boolean' }[source.type]
  );
};

/** A null value is an incomplete condition, which a draft may hold. */
const isConditionIntact = ({ operator, value }, source, operatorsByType) =>
  Boolean(source) &&
  operatorsByType[source.type].includes(operator) &&
  (value === null || isValueCompatible(value, source));

/** Returns the first condition that does not fit an earlier question, with its question's id. */
export const findBrokenCondition = (questions, operatorsByType) => {
  const earlierQuestions = new Map();
  for (const question of questions) {
    const condition = getConditions(question).find(
      item =>
        !isConditionIntact(
          item,
          earlierQuestions.get(item.questionId),
          operatorsByType,
        ),
    );
    if (condition) {
      return { questionId: question.id, sourceId: condition.questionId };
    }
    earlierQuestions.set(question.id, question);
  }
  return null;
};
