import { execFileSync } from 'node:child_process';

import { PYTHON_PATH } from '../../../scripts/support/paths';

const WRITE_WORKBOOK_SCRIPT = `
import json, sys, openpyxl
workbook = openpyxl.Workbook(write_only=True)
for name, rows in json.load(sys.stdin.buffer).items():
    sheet = workbook.create_sheet(name)
    for row in rows:
        sheet.append(row)
workbook.save(sys.stdout.buffer)
`;

/** Returns a file for `setInputFiles`; `sheets` maps sheet names to arrays of rows. */
export const buildWorkbookFile = sheets => ({
  name: 'form.xlsx',
  mimeType: 'application/octet-stream',
  buffer: execFileSync(PYTHON_PATH, ['-c', WRITE_WORKBOOK_SCRIPT], {
    input: JSON.stringify(sheets),
  }),
});

const parseRows = text =>
  text
    .trim()
    .split('\n')
    .map(line => line.split('|').map(cell => cell.trim()));

export const DYE_PLANTS_SHEETS = {
  survey: parseRows(`
    type | name | label::English (en) | label::Portugués(pt) | required | relevant
    start | start
    select_one villages | village | Village | Aldeia | yes
    text | village_other | Which village? | Qual aldeia? | yes | \${village} = 'other'
    begin_group | dyes | Dyes | Tintas
    note | introduction | Now, about colours. | Agora, sobre as cores.
    select_multiple colours | colours | Colours you make | Cores que você faz
    text | colours_other | Which colour? | Qual cor? | yes | \${colours} = 'other'
    text | recipe | Recipe | Receita | yes | count-selected(\${colours}) > 2
    photo | sample | Sample | Amostra
    end_group
  `),
  choices: parseRows(`
    list name | name | label::English (en) | label::Portugués(pt)
    villages | 1 | Upriver | Rio acima
    villages | other | Another village | Outra aldeia
    colours | red | Red | Vermelho
    colours | other | Another colour | Outra cor
  `),
  settings: [['form_title'], ['Dye plants']],
};
