import { test as base } from '../../support/fixtures';
import { createDesigner } from './designer';

export const test = base.extend({
  designer: async ({ page, server, signInToConsole }, use) => {
    await signInToConsole();
    await use(createDesigner(page, server));
  },
});

export { expect } from '../../support/fixtures';
