import { expect } from '@playwright/test';

import demoProjects from '../../dev/demo/projects.json';
import { tapButton } from './navigation';

export const [PROJECT] = demoProjects;
export const [MEDICINAL_FORM, GARDEN_FORM] = PROJECT.forms;

const SCROLL_STEP_PIXELS = 250;

/** Drives an interview on `form` through the screens, in the app's language. */
export const createInterviewPage = ({
  page,
  t,
  locale,
  form = MEDICINAL_FORM,
  project = PROJECT,
}) => {
  const getLabel = textMap => textMap[locale.split('-')[0]];
  const findQuestion = id =>
    form.questions.find(question => question.id === id);
  const getQuestionLabel = id => getLabel(findQuestion(id).label);
  const locateHeading = id =>
    page.getByRole('heading', { name: getQuestionLabel(id) });
  const locateField = id =>
    page.getByRole('textbox', { name: getQuestionLabel(id), exact: true });
  const locatePicker = id =>
    page.getByRole('button', {
      name: new RegExp(`^${getQuestionLabel(id).replace(/[?()]/g, '\\$&')}`),
    });
  const locateGroup = id =>
    page.getByLabel(getQuestionLabel(id), { exact: true });
  const getOptionLabel = (id, optionId) =>
    getLabel(
      findQuestion(id).options.find(option => option.id === optionId).label,
    );

  /** The list is virtualised, so a question exists only near the viewport. */
  const scrollToQuestion = async id => {
    const { width, height } = page.viewportSize();
    await page.mouse.move(width - 4, height * 0.7);
    if ((await locateHeading(id).count()) === 0) {
      await page.mouse.wheel(0, -100000);
      await locateHeading(form.questions[0].id).waitFor();
    }
    await expect(async () => {
      if ((await locateHeading(id).count()) === 0) {
        await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
      }
      await locateHeading(id).evaluate(
        heading => heading.parentElement.scrollIntoView(),
        null,
        { timeout: 200 },
      );
    }).toPass({ intervals: [50] });
  };

  const chooseDate = async (id, isoDate) => {
    const date = new Date(`${isoDate}T12:00:00Z`);
    const monthName = date.toLocaleString(locale, {
      month: 'long',
      timeZone: 'UTC',
    });
    await locatePicker(id).click();
    await page
      .getByRole('button', { name: t('interview.date.chooseYear') })
      .click();
    await tapButton(page, String(date.getUTCFullYear()));
    await tapButton(page, monthName);
    await page
      .getByRole('button', {
        name: new RegExp(`^${date.getUTCDate()} .*${monthName}`),
      })
      .click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };

  /** `value` has the API's type, except that a number is the text to type. */
  const answerQuestion = async (id, value) => {
    const { type } = findQuestion(id);
    await scrollToQuestion(id);
    if (type === 'text' || type === 'number') {
      await locateField(id).fill(value);
    } else if (type === 'date') {
      await chooseDate(id, value);
    } else if (type === 'bool') {
      await locateGroup(id)
        .getByRole('radio', { name: value ? t('common.yes') : t('common.no') })
        .click();
    } else {
      for (const optionId of [value].flat()) {
        await locateGroup(id)
          .getByLabel(getOptionLabel(id, optionId), { exact: true })
          .click();
      }
    }
  };

  return {
    locateField,
    locatePicker,
    locateGroup,
    scrollToQuestion,

    /** From the Interviews tab, through both pickers. */
    start: async ({ recordFirst = false } = {}) => {
      await tapButton(page, t('interviews.new'));
      await page.getByRole('radio', { name: project.name }).click();
      await tapButton(page, t('pickers.continue'));
      await page.getByRole('radio', { name: getLabel(form.title) }).click();
      await tapButton(
        page,
        recordFirst ? t('pickers.recordFirst') : t('pickers.start'),
      );
    },

    /** On the consent screen; `choices` is `{audio, photos, location}`. */
    giveConsent: async choices => {
      for (const [name, isAgreed] of Object.entries(choices)) {
        await page
          .getByRole('radiogroup', { name: t(`consent.questions.${name}`) })
          .getByRole('radio', {
            name: isAgreed ? t('common.yes') : t('common.no'),
          })
          .click();
      }
      await tapButton(page, t('consent.agree'));
    },

    /** `answers` maps question ids to values. Options must be inline, not in a sheet. */
    answer: async answers => {
      for (const [id, value] of Object.entries(answers)) {
        await answerQuestion(id, value);
      }
    },

    openMenuEntry: async title => {
      await tapButton(page, t('interview.menu.title'));
      await tapButton(page, title);
      await expect(
        page.getByRole('heading', { name: t('interview.menu.title') }),
      ).toHaveCount(0);
    },

    waitUntilSaved: () =>
      expect(
        page.getByText(t('interview.saveStatus.saved'), { exact: true }),
      ).toBeVisible(),

    finish: () => tapButton(page, t('interview.finish')),
  };
};

/** Closes the topmost sheet and waits until it has slid out. */
export const closeSheet = async (page, t, buttonName = t('common.close')) => {
  await tapButton(page, buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

/** In a sheet with a photo grid; `number` is the position that the new photo takes. */
export const takePhoto = async (page, t, number = 1) => {
  await tapButton(page, t('media.source.camera'));
  await page
    .getByRole('button', {
      name: t('media.name.photo', { number }),
      exact: true,
    })
    .waitFor();
};

/** Fills the open plant record sheet; `fields` maps property names to text. */
export const fillPlant = async (page, t, fields) => {
  for (const [name, text] of Object.entries(fields)) {
    await page
      .getByRole('textbox', { name: t(`plant.fields.${name}`) })
      .fill(text);
  }
};
