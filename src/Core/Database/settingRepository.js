export const findSetting = async (executor, name) => {
  const [row] = await executor.execute(
    'SELECT value FROM settings WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.value) : null;
};

export const saveSetting = (executor, name, value) =>
  executor.execute(
    'INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)',
    [name, JSON.stringify(value)],
  );

export const deleteSetting = (executor, name) =>
  executor.execute('DELETE FROM settings WHERE name = ?', [name]);
