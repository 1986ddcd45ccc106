import { copyJson, createItemTables, findCurrentForm } from './state';

const QUESTION_DELETED = {
  code: 'question_deleted',
  reason: 'question deleted',
};

/** What an administrator or time does to the server, and what it holds. */
export const createControls = state => {
  const publishForm = (formId, changes) => {
    const form = findCurrentForm(state, formId);
    const version = form.version + 1;
    state.formVersions.push(copyJson({ ...form, ...changes, version }));
    state.projects.find(({ id }) => id === form.projectId).formsVersion++;
  };

  const deleteItem = id => {
    state.deletedIds.add(id);
    state.interviews.delete(id);
    state.plants.delete(id);
    [...state.plants.values()]
      .filter(plant => plant.interviewId === id)
      .forEach(plant => deleteItem(plant.id));
    [...state.media.values()]
      .filter(media => media.ownerId === id)
      .forEach(media => state.deletedIds.add(media.id));
  };

  return {
    refuseAnswer: (questionId, refusal = QUESTION_DELETED) => {
      state.refusalsByQuestionId.set(questionId, refusal);
    },
    acceptAnswer: questionId => {
      state.refusalsByQuestionId.delete(questionId);
    },
    /** Publishes the form's next version, with `changes` applied. */
    publishForm,
    deleteQuestion: (formId, questionId) =>
      publishForm(formId, {
        questions: findCurrentForm(state, formId).questions.filter(
          ({ id }) => id !== questionId,
        ),
      }),
    expireTokens: () => state.sessionsByAccessToken.clear(),
    /** Requests get 401 and refreshes are refused, until the next sign-in. */
    revokeSessions: () => state.sessionsByRefreshToken.clear(),
    revokeAccess: projectId => {
      state.revokedProjectIds.add(projectId);
    },
    grantAccess: projectId => {
      state.revokedProjectIds.delete(projectId);
    },
    expireUploads: () =>
      [...state.media.values()]
        .filter(media => !media.content)
        .forEach(media => state.media.delete(media.id)),
    /** Deletes an interview, plant or media file and leaves its tombstone. */
    deleteItem,
    /** Forgets every item, as a restore from an earlier backup does. */
    forgetItems: () => {
      Object.assign(state, createItemTables());
    },

    getForm: formId => findCurrentForm(state, formId),
    getSessionCount: () => state.sessionsByRefreshToken.size,
    /** Each interview as sent, with `answers` by question id. */
    getInterviews: () => [...state.interviews.values()],
    /** The interview's values by question id, without cleared answers. */
    getAnswerValues: interviewId =>
      Object.fromEntries(
        Object.values(state.interviews.get(interviewId).answers)
          .filter(answer => answer.value !== null)
          .map(answer => [answer.questionId, answer.value]),
      ),
    getPlants: () => [...state.plants.values()],
    /** Each completed file as sent, with its decrypted `content`. */
    getMedia: () =>
      [...state.media.values()].filter(
        media => media.content && !state.deletedIds.has(media.id),
      ),
  };
};
