import { execFileSync } from 'node:child_process';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const PYTHON_PATH = 'server/.venv/bin/python';

const BUILD_WORKBOOK_SCRIPT = `
import json, sys
from openpyxl import Workbook

workbook = Workbook(write_only=True)
for name, rows in json.load(sys.stdin).items():
    sheet = workbook.create_sheet(name)
    for row in rows:
        sheet.append(row)
workbook.save(sys.stdout.buffer)
`;

const READ_ROWS_SCRIPT = `
import json, sys
from openpyxl import load_workbook

with open(sys.argv[1], "rb") as file:
    print(json.dumps(list(load_workbook(file).worksheets[0].values), default=str))
`;

export function buildWorkbook(rowsBySheetName: Record<string, string[][]>): Buffer {
  const input = JSON.stringify(rowsBySheetName);
  return execFileSync(PYTHON_PATH, ['-c', BUILD_WORKBOOK_SCRIPT], { input });
}

/** Returns the rows of the first sheet. A date cell becomes "YYYY-MM-DD HH:MM:SS". */
export function readWorkbookRows(path: string): unknown[][] {
  const output = execFileSync(PYTHON_PATH, ['-c', READ_ROWS_SCRIPT, path]);
  return JSON.parse(output.toString());
}
