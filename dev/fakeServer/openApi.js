import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import document from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(
  { components: document.components },
  'openapi',
);

/** The operation of openapi.json for a line such as 'POST /plants'. */
export const findOperation = requestLine => {
  const [method, path] = requestLine.split(' ');
  const [, operations] =
    Object.entries(document.paths).find(([template]) =>
      path.match(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`),
    ) ?? [];
  return operations?.[method.toLowerCase()];
};

/**
 * Describes how `value` violates the JSON schema of `definition`, a request
 * body or response of openapi.json. Returns null if it conforms.
 */
export const findViolation = (definition, value) => {
  const { content } = definition.$ref
    ? document.components.responses[definition.$ref.split('/').at(-1)]
    : definition;
  const schema = content?.['application/json']?.schema;
  if (!schema) {
    return null;
  }
  const isValid =
    schema.type === 'array'
      ? Array.isArray(value) &&
        value.every(item => ajv.validate(`openapi${schema.items.$ref}`, item))
      : ajv.validate(`openapi${schema.$ref}`, value);
  return isValid ? null : ajv.errorsText();
};
