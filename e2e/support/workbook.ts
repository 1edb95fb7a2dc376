import { execFileSync } from 'node:child_process';

const READ_ROWS_SCRIPT = `
import json, sys
from openpyxl import load_workbook

with open(sys.argv[1], "rb") as file:
    print(json.dumps(list(load_workbook(file).worksheets[0].values), default=str))
`;

/** Returns the rows of the first sheet. A date cell becomes "YYYY-MM-DD HH:MM:SS". */
export function readWorkbookRows(path: string): unknown[][] {
  const output = execFileSync('server/.venv/bin/python', ['-c', READ_ROWS_SCRIPT, path]);
  return JSON.parse(output.toString());
}
