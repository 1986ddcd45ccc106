import fs from 'node:fs';
import path from 'node:path';

export const getProjectPath = relativePath =>
  path.join(__dirname, '..', '..', '..', relativePath);

export const readProjectFile = relativePath =>
  fs.readFileSync(getProjectPath(relativePath), 'utf8');
