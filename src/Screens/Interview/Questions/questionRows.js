/**
 * Returns `{question, number, section}` for each visible question. A section's
 * heading goes on its first visible question, since the one that starts it may be hidden.
 */
export const listQuestionRows = (questions, visibleQuestionIds) => {
  const visibleIds = new Set(visibleQuestionIds);
  const rows = [];
  let pendingSection = null;

  for (const question of questions) {
    pendingSection = question.section ?? pendingSection;
    if (visibleIds.has(question.id)) {
      rows.push({ question, number: rows.length + 1, section: pendingSection });
      pendingSection = null;
    }
  }
  return rows;
};

/** The first line of a section's text is its title; further lines introduce it. */
export const splitSectionText = text => {
  const [title, ...noteLines] = text.split('\n');
  return { title, note: noteLines.join('\n').trim() };
};
