import { screen } from '@testing-library/react-native';

import { buildChangePage, buildObject } from '../../../dev/fakeApi/records';
import { buildApiError, dropRequest } from '../../support/fakeServer';
import { pressButton, pressControl } from '../../support/renderApp';
import { buildPreview, getLastBody, renderPreviewStep } from './renderImport';

const ONE_INVALID_ROW = {
  invalidCount: 1,
  rowErrorCount: 1,
  rowErrors: [
    {
      rowNumber: 4,
      columnLetter: 'C',
      columnName: 'Type',
      value: 'Vehicle',
      message: 'Use a known type.',
    },
  ],
};

describe('preview', () => {
  it('counts the rows of each outcome', async () => {
    await renderPreviewStep({
      result: { newCount: 1200, changedCount: 3, unchangedCount: 4, invalidCount: 5 },
    });

    for (const label of ['1,200 New', '3 Changed', '4 Unchanged', '5 Invalid']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('names an error by row, column, value and cause', async () => {
    await renderPreviewStep({ result: ONE_INVALID_ROW });

    expect(screen.getByText('Row 4 · Type (C)')).toBeOnTheScreen();
    expect(screen.getByText('“Vehicle”')).toBeOnTheScreen();
    expect(screen.getByText('Use a known type.')).toBeOnTheScreen();
  });

  it('says how many orders will be due at once', async () => {
    await renderPreviewStep({ upload: { kind: 'plans' }, result: { dueOrderCount: 2 } });

    expect(screen.getByText('2 orders will be due at once.')).toBeOnTheScreen();
  });

  it('disables the import while an invalid row is not skipped', async () => {
    await renderPreviewStep({ result: ONE_INVALID_ROW });

    expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeDisabled();
  });

  it('says when the file changes nothing', async () => {
    await renderPreviewStep({ result: { newCount: 0, unchangedCount: 2 } });

    expect(screen.getByText('Everything in this file is already up to date.')).toBeOnTheScreen();
  });

  it('previews again when missing parents are to be created', async () => {
    const { handlePreview } = await renderPreviewStep({ result: { missingParentCount: 1 } });

    await pressControl('switch', 'Create 1 missing parent');

    expect(getLastBody(handlePreview).createMissingParents).toBe(true);
  });

  it('leaves an option off when its preview fails', async () => {
    const { handlePreview } = await renderPreviewStep({ result: { missingParentCount: 1 } });
    handlePreview.mockImplementation(dropRequest);

    await pressControl('switch', 'Create 1 missing parent');

    expect(screen.getByRole('switch', { name: 'Create 1 missing parent' })).not.toBeChecked();
  });
});

describe('commit', () => {
  it('skips invalid rows on request', async () => {
    const { handleCommit } = await renderPreviewStep({ result: ONE_INVALID_ROW });
    await pressControl('switch', 'Skip 1 invalid row');

    await pressButton('Import 2 rows');

    expect(getLastBody(handleCommit).skipInvalidRows).toBe(true);
    expect(screen.getByLabelText('1 Skipped')).toBeOnTheScreen();
  });

  it('pulls the imported objects', async () => {
    const { handlers } = await renderPreviewStep();
    const objects = [buildObject({ name: 'Pump' })];
    handlers['get /sync/changes'] = () => buildChangePage({ objects });
    await pressButton('Import 2 rows');

    await pressButton('View objects');

    expect(screen.getByText('Pump')).toBeOnTheScreen();
  });

  it('generates the due orders', async () => {
    const { handlers } = await renderPreviewStep({ upload: { kind: 'plans' } });
    handlers['post /generate'] = jest.fn(() => ({ createdCount: 0 }));

    await pressButton('Import 2 rows');

    expect(handlers['post /generate']).toHaveBeenCalledTimes(1);
  });

  it('reports an unknown outcome when the response is lost', async () => {
    const { handleCommit } = await renderPreviewStep();
    handleCommit.mockImplementation(dropRequest);

    await pressButton('Import 2 rows');

    expect(screen.getByText(/may or may not have finished/)).toBeOnTheScreen();
  });

  it('shows a row that became invalid after the preview', async () => {
    const { handleCommit, handlePreview } = await renderPreviewStep();
    handleCommit.mockRejectedValue(buildApiError(422, 'invalid_rows', 'Nothing was imported.'));
    handlePreview.mockReturnValue(buildPreview(ONE_INVALID_ROW));

    await pressButton('Import 2 rows');

    expect(screen.getByText('Nothing was imported.')).toBeOnTheScreen();
    expect(screen.getByText('Row 4 · Type (C)')).toBeOnTheScreen();
  });

  it('warns that leaving does not cancel it', async () => {
    const { handleCommit } = await renderPreviewStep();
    handleCommit.mockReturnValue(new Promise(() => {}));
    await pressButton('Import 2 rows');

    await pressButton('Close');

    expect(screen.getByText('Leave while importing?')).toBeOnTheScreen();
  });
});
