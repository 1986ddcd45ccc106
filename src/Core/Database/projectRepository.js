const parseProject = row => ({
  ...row,
  useCategories: JSON.parse(row.useCategories),
});

export const findProject = async (executor, projectId) => {
  const [row] = await executor.execute('SELECT * FROM projects WHERE id = ?', [
    projectId,
  ]);
  return row ? parseProject(row) : null;
};

export const listAvailableProjects = async executor => {
  const rows = await executor.execute(
    `SELECT id, name, role, formsVersion, useCategories,
       (SELECT COUNT(*) FROM forms
        WHERE projectId = projects.id AND isCurrent) AS formCount
     FROM projects WHERE isAvailable ORDER BY name COLLATE NOCASE`,
  );
  return rows.map(parseProject);
};

/** A project missing from `projects` becomes unavailable; its items remain. */
export const saveAvailableProjects = async (executor, projects) => {
  await executor.execute('UPDATE projects SET isAvailable = 0');
  for (const { id, name, role, formsVersion, useCategories } of projects) {
    await executor.execute(
      `INSERT INTO projects (id, name, role, formsVersion, useCategories, isAvailable)
       VALUES (?, ?, ?, ?, ?, 1)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, role = excluded.role,
         formsVersion = excluded.formsVersion,
         useCategories = excluded.useCategories, isAvailable = 1`,
      [id, name, role, formsVersion, JSON.stringify(useCategories ?? [])],
    );
  }
};

export const deleteUnusedProjects = executor =>
  executor.execute(
    `DELETE FROM projects WHERE NOT isAvailable
       AND id NOT IN (SELECT projectId FROM forms)
       AND id NOT IN (SELECT projectId FROM plants)`,
  );
