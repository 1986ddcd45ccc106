import { expect, test } from '../support/fixtures';
import { createInterviewPage, GARDEN_FORM } from '../support/interviewPage';
import { reconnectAndSend } from '../support/sending';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await phone.setDevice({ isAirplaneMode: true });
});

test('a force quit reopens the interview with its last question in view', async ({
  page,
  phone,
  t,
  locale,
}) => {
  const interview = createInterviewPage({ page, t, locale });
  await interview.start();
  await interview.answer({ treatment_days: '3' });
  await interview.waitUntilSaved();

  await phone.forceQuit();

  await expect(interview.locateField('treatment_days')).toBeInViewport();
});

test('Finish brings a missing answer into view from the end of the form', async ({
  page,
  t,
  locale,
}) => {
  const interview = createInterviewPage({ page, t, locale });
  await interview.start();
  await interview.answer({ informant_code: 'INF-014', precautions: 'None' });

  await interview.finish();

  await expect(page.getByText(t('interview.required.typed'))).toBeInViewport();
});

test('the consent choices are sent, and an answer hidden by skip logic is not', async ({
  page,
  phone,
  server,
  t,
  locale,
}) => {
  const interview = createInterviewPage({ page, t, locale, form: GARDEN_FORM });
  const consent = { audio: false, photos: true, location: false };
  await interview.start();
  await interview.giveConsent(consent);
  await interview.answer({
    informant_code: 'INF-902',
    household_size: '4',
    has_garden: true,
    garden_area: '120',
  });
  await interview.answer({ has_garden: false });
  await interview.finish();

  await reconnectAndSend({ page, phone, t });

  const [received] = await server.query(
    `SELECT consent, lat, jsonb_object_agg(question_id, value) FILTER (WHERE value IS NOT NULL) AS answers
     FROM interviews JOIN answers ON interview_id = interviews.id
     WHERE informant_code = 'INF-902' GROUP BY interviews.id`,
  );
  expect(received).toEqual({
    consent: expect.objectContaining(consent),
    lat: null,
    answers: {
      informant_code: 'INF-902',
      household_size: 4,
      has_garden: false,
    },
  });
});
