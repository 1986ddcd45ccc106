import { randomUUID } from 'node:crypto';

import { matchError } from './createApiClient';
import {
  buildAnswer,
  buildInterview,
  buildPlant,
  FORM,
  FORM_WITH_RANGES,
} from './payloads';

const findQuestion = type => FORM.questions.find(item => item.type === type);

export const describeItemContract = server => {
  describe.each([
    ['POST /interviews', buildInterview],
    ['POST /plants', buildPlant],
  ])('%s', (requestLine, buildItem) => {
    test("confirms a repeated request with the phone's id", async () => {
      const item = buildItem();
      await server.send(requestLine, item);

      const response = await server.send(requestLine, item);

      expect(response).toEqual({ status: 200, data: { serverId: item.id } });
    });

    test("refuses another author's id", async () => {
      const item = buildItem();
      await server.sendAsOther(requestLine, item);

      const response = await server.send(requestLine, item);

      expect(response).toEqual(matchError(409, 'id_conflict'));
    });

    test.each([
      [
        'an unknown project',
        { projectId: randomUUID() },
        403,
        'access_revoked',
      ],
      ['an id that is no UUID', { id: '7' }, 422, 'invalid_request'],
      ['a latitude of 91', { lat: 91, lon: 0 }, 422, 'invalid_request'],
    ])('refuses %s', async (_, changes, status, code) => {
      const response = await server.send(requestLine, buildItem(changes));

      expect(response).toEqual(matchError(status, code));
    });
  });

  test.each([
    [
      'POST /interviews',
      'form_not_found',
      422,
      buildInterview({ formVersion: 99 }),
    ],
    ['POST /plants', 'permit_required', 422, buildPlant({ collected: true })],
    [
      'POST /plants',
      'interview_not_found',
      404,
      buildPlant({ interviewId: randomUUID() }),
    ],
  ])('%s refuses with %s', async (requestLine, code, status, item) => {
    expect(await server.send(requestLine, item)).toEqual(
      matchError(status, code),
    );
  });

  describe('POST answers', () => {
    const sendAnswers = async (answers, form = FORM) => {
      const interview = buildInterview({
        formId: form.id,
        formVersion: form.version,
      });
      await server.send('POST /interviews', interview);
      const requestLine = `POST /interviews/${interview.id}/answers`;
      return (await server.send(requestLine, { answers })).data.results;
    };

    test.each([
      ['text', 'Ɨnga 🌿'],
      ['number', 0],
      ['single', findQuestion('single').options[0].id],
      ['multi', [findQuestion('multi').options[0].id]],
      ['date', '2024-02-29'],
      ['bool', false],
      ['text', null],
    ])('accepts a %s value of %j', async (type, value) => {
      const answer = buildAnswer(findQuestion(type).id, value);

      expect(await sendAnswers([answer])).toMatchObject([
        { id: answer.id, status: 'accepted' },
      ]);
    });

    test.each([
      ['text', 5],
      ['number', '5'],
      ['single', 'no-such-option'],
      ['multi', ['no-such-option']],
      ['date', '2023-02-29'],
      ['bool', 'yes'],
    ])('refuses a %s value of %j', async (type, value) => {
      const answer = buildAnswer(findQuestion(type).id, value);

      expect(await sendAnswers([answer])).toMatchObject([
        { status: 'refused', code: 'invalid_value' },
      ]);
    });

    test('refuses a number above the maximum', async () => {
      const question = FORM_WITH_RANGES.questions.find(item => item.maximum);
      const answer = buildAnswer(question.id, question.maximum + 1);

      expect(await sendAnswers([answer], FORM_WITH_RANGES)).toMatchObject([
        { status: 'refused', code: 'out_of_range' },
      ]);
    });

    test('accepts the rest when one question is unknown', async () => {
      const results = await sendAnswers([
        buildAnswer('no-such-question', 'a'),
        buildAnswer(findQuestion('text').id, 'b'),
      ]);

      expect(results).toMatchObject([
        { status: 'refused', code: 'unknown_question' },
        { status: 'accepted' },
      ]);
    });

    test('accepts an empty list', async () => {
      expect(await sendAnswers([])).toEqual([]);
    });

    test("does not find another author's interview", async () => {
      const interview = buildInterview();
      await server.sendAsOther('POST /interviews', interview);

      const response = await server.send(
        `POST /interviews/${interview.id}/answers`,
        { answers: [] },
      );

      expect(response).toEqual(matchError(404, 'interview_not_found'));
    });
  });
};
