import fs from 'node:fs';
import path from 'node:path';

import { createI18n } from '../../src/Locales/createI18n';
import { en } from '../../src/Locales/en';
import { es } from '../../src/Locales/es';
import { pt } from '../../src/Locales/pt';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_OR_CONTEXT_SUFFIX = /_(zero|one|other|inSentence)$/;

const flattenTexts = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );

const listPlaceholders = texts =>
  Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );

const sourceText = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(name => name.endsWith('.js'))
  .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
  .join('\n');

const findInSource = pattern =>
  [...sourceText.matchAll(pattern)].map(match => match[1]);

const keys = flattenTexts(en).map(([key]) =>
  key.replace(PLURAL_OR_CONTEXT_SUFFIX, ''),
);

test.each([
  ['Spanish', es],
  ['Portuguese', pt],
])('%s has the keys and placeholders of English', (_, texts) => {
  expect(listPlaceholders(texts)).toEqual(listPlaceholders(en));
});

test('every key is named in the source, literally or by a template', () => {
  const templatePatterns = findInSource(/`(\w+\.[\w.]*\$\{[^`]+)`/g).map(
    template => new RegExp(`^${template.replace(/\$\{.+?\}/g, '\\w+')}$`),
  );

  const unusedKeys = keys.filter(
    key =>
      !sourceText.includes(`'${key}'`) &&
      !templatePatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every key that the source translates is defined', () => {
  const translatedKeys = findInSource(/\b(?:t|translate)\(\s*'([\w.]+)'/g);

  expect(translatedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test.each([
  ['markup', '<b>Ka\'a & "ẽ"</b>'],
  ['a placeholder', '{{count}}'],
  ['a nested key', '$t(common.yes)'],
])('interpolation keeps a value that contains %s', (_, title) => {
  expect(createI18n('en').t('toSend.sendingItem', { title })).toBe(
    `Sending ${title}`,
  );
});
