import { RESEARCHER } from '../../__tests__/support/accounts';
import { expect, test } from '../support/fixtures';
import { createInterviewPage } from '../support/interviewPage';
import { expectNoItemsOnPhone, reconnectAndSend } from '../support/sending';

const ANSWERS = {
  informant_code: 'INF-ɨ27',
  community: 'ixtlan',
  fever_plants: 'Hierba santa y sauco',
  parts_used: ['leaves', 'flowers'],
  grown_at_home: false,
  treatment_days: '2,5',
  last_used_on: '2024-02-29',
};

test("signing in on the server's page stores no password on the phone", async ({
  phone,
}) => {
  await phone.signIn(RESEARCHER);

  const storedText = JSON.stringify([
    await phone.readFiles(),
    await phone.query('SELECT * FROM settings'),
  ]);
  expect(storedText).toContain('refreshToken');
  expect(storedText).not.toContain(RESEARCHER.password);
});

test('an interview answered offline survives a force quit and reaches PostgreSQL', async ({
  page,
  phone,
  server,
  t,
  locale,
}) => {
  const interview = createInterviewPage({ page, t, locale });
  await phone.signIn();
  await phone.setDevice({ isAirplaneMode: true });
  await interview.start();
  await interview.answer(ANSWERS);
  await interview.waitUntilSaved();

  await phone.forceQuit();
  await interview.waitUntilSaved();
  await interview.scrollToQuestion('informant_code');
  await expect(interview.locateField('informant_code')).toHaveValue(
    ANSWERS.informant_code,
  );
  await interview.finish();
  await reconnectAndSend({ page, phone, t });

  const [{ answers }] = await server.query(
    `SELECT jsonb_object_agg(question_id, value) AS answers FROM answers
     WHERE interview_id = (SELECT interview_id FROM answers WHERE value = to_jsonb($1::text))`,
    [ANSWERS.informant_code],
  );
  expect(answers).toEqual({ ...ANSWERS, treatment_days: 2.5 });
  await expectNoItemsOnPhone(phone);
});
