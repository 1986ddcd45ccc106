const parseFormHeader = row => ({
  ...row,
  title: JSON.parse(row.title),
  consentText: JSON.parse(row.consentText),
});

const parseForm = row => ({
  ...parseFormHeader(row),
  questions: JSON.parse(row.questions),
});

export const findForm = async (executor, formId, version) => {
  const [row] = await executor.execute(
    'SELECT * FROM forms WHERE id = ? AND version = ?',
    [formId, version],
  );
  return row ? parseForm(row) : null;
};

export const findCurrentForm = async (executor, formId) => {
  const [row] = await executor.execute(
    'SELECT * FROM forms WHERE id = ? AND isCurrent',
    [formId],
  );
  return row ? parseForm(row) : null;
};

export const listCurrentForms = async (executor, projectId) => {
  const rows = await executor.execute(
    `SELECT id, projectId, version, title, consentText, questionCount
     FROM forms WHERE projectId = ? AND isCurrent ORDER BY position`,
    [projectId],
  );
  return rows.map(parseFormHeader);
};

/** Deletes the versions that can no longer be started and that no interview uses. */
export const deleteUnusedForms = executor =>
  executor.execute(
    `DELETE FROM forms
     WHERE (NOT isCurrent
            OR projectId IN (SELECT id FROM projects WHERE NOT isAvailable))
       AND NOT EXISTS (SELECT 1 FROM interviews
                       WHERE formId = forms.id AND formVersion = forms.version)`,
  );

/**
 * A version that an interview uses keeps its content. Any other is replaced,
 * because a server restored from a backup can reuse a version number.
 */
export const saveCurrentForms = async (executor, projectId, forms) => {
  await executor.execute('UPDATE forms SET isCurrent = 0 WHERE projectId = ?', [
    projectId,
  ]);
  await deleteUnusedForms(executor);
  for (const [position, form] of forms.entries()) {
    const questions = [...form.questions].sort(
      (first, second) => first.order - second.order,
    );
    await executor.execute(
      `INSERT INTO forms (id, version, projectId, position, isCurrent, title,
         consentText, informantQuestionId, questionCount, questions)
       VALUES (?, ?, ?, ?, 1, ?, ?, ?, ?, ?)
       ON CONFLICT (id, version) DO UPDATE SET
         position = excluded.position, isCurrent = 1`,
      [
        form.id,
        form.version,
        projectId,
        position,
        JSON.stringify(form.title),
        JSON.stringify(form.consentText ?? null),
        form.informantQuestionId ?? null,
        questions.length,
        JSON.stringify(questions),
      ],
    );
  }
};
