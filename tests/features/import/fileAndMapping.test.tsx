import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildApiError } from '../../support/fakeServer';
import { pressButton, pressControl } from '../../support/renderApp';
import { getLastBody, MACHINE_SHEET, renderFileStep, renderMappingStep } from './renderImport';

const DATE_QUESTION = {
  rowNumber: 2,
  value: '03/04/2027',
  dayFirst: '2027-04-03',
  monthFirst: '2027-03-04',
};

/** Returns a handler that reports `progress` and never responds. */
function createPendingUploadHandler(progress: number) {
  return ({ onUploadProgress }) => new Promise(() => onUploadProgress({ progress }));
}

describe('file', () => {
  it('refuses a file over 20 MB without uploading it', async () => {
    const { handleUpload } = await renderFileStep({ file: { byteSize: 20_971_521 } });

    await pressButton('Choose file');

    expect(screen.getByText(/^This file is larger than 20 MB/)).toBeOnTheScreen();
    expect(handleUpload).not.toHaveBeenCalled();
  });

  it('uploads nothing when the picker is cancelled', async () => {
    const { chooseDocument, handleUpload } = await renderFileStep();
    chooseDocument.mockResolvedValue(null);

    await pressButton('Choose file');

    expect(handleUpload).not.toHaveBeenCalled();
  });

  it('shows the uploaded percentage', async () => {
    const { handleUpload } = await renderFileStep();
    handleUpload.mockImplementation(createPendingUploadHandler(0.4));

    await pressButton('Choose file');

    expect(screen.getByRole('progressbar', { name: 'Uploading…' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('shows no percentage while the server reads the file', async () => {
    const { handleUpload } = await renderFileStep();
    handleUpload.mockImplementation(createPendingUploadHandler(1));

    await pressButton('Choose file');

    expect(screen.getByRole('progressbar', { name: 'Reading the file…' })).toBeOnTheScreen();
    expect(screen.queryByText('100%')).toBeNull();
  });

  it("shows the server's reason for refusing a file", async () => {
    const { handleUpload } = await renderFileStep();
    handleUpload.mockRejectedValue(buildApiError(422, 'file_encrypted', 'Remove the password.'));

    await pressButton('Choose file');

    expect(screen.getByText('Remove the password.')).toBeOnTheScreen();
  });

  it('shares the template of the selected kind', async () => {
    const { adapters, handlers } = await renderFileStep();
    const handleTemplate = jest.fn(() => ({
      mediaType: 'application/zip',
      bytes: new ArrayBuffer(1),
    }));
    handlers['get /imports/template'] = handleTemplate;
    await pressControl('tab', 'Plans');

    await pressButton('Download template');

    expect(handleTemplate.mock.lastCall[0].query).toEqual({ kind: 'plans' });
    expect(adapters.sharing.shareFile.mock.lastCall[0].name).toBe('Wrenchline plans template.xlsx');
  });
});

describe('mapping', () => {
  it('shows the suggested column with its sample values', async () => {
    await renderMappingStep();

    expect(screen.getByRole('button', { name: 'Code: Asset ID (A)' })).toBeOnTheScreen();
    expect(screen.getByText('e.g. 007 · 008')).toBeOnTheScreen();
  });

  it.each([
    [/^Name:/, /Known as/, { code: 0, name: 2 }],
    [/^Code:/, /Not imported/, { code: null }],
  ])('previews with the field %s set to %s', async (field, column, expectedMapping) => {
    const { handlePreview } = await renderMappingStep();
    await pressButton(field);
    await pressControl('radio', column);

    await pressButton('Preview');

    expect(getLastBody(handlePreview).mapping).toEqual(expectedMapping);
  });

  it("uses another sheet's own suggested mapping", async () => {
    const toolSheet = { ...MACHINE_SHEET, name: 'Tools', suggestedMapping: { name: 2 } };
    const { handlePreview } = await renderMappingStep({
      upload: { sheets: [MACHINE_SHEET, toolSheet] },
    });
    await pressButton('Sheet: Machines');
    await pressControl('radio', /Tools/);

    await pressButton('Preview');

    const { sheet, mapping } = getLastBody(handlePreview);
    expect({ sheet, mapping }).toEqual({ sheet: 'Tools', mapping: { name: 2 } });
  });

  it('reports a missing column beside its field and above the button', async () => {
    const { handlePreview } = await renderMappingStep();
    const fields = { 'mapping.name': ['Choose the column that holds the name.'] };
    handlePreview.mockRejectedValue(buildApiError(422, 'invalid', 'Invalid input.', fields));

    await pressButton('Preview');

    expect(screen.getAllByText('Choose the column that holds the name.')).toHaveLength(2);
  });

  it('previews with the answer to the date question', async () => {
    const { handlePreview } = await renderMappingStep({ upload: { kind: 'plans' } });
    handlePreview.mockReturnValueOnce({ dateQuestion: DATE_QUESTION, result: null });
    await pressButton('Preview');

    await pressButton(/4 Mar 2027/);

    expect(getLastBody(handlePreview).dateOrder).toBe('month_first');
  });

  it("closes only the date question on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { handlePreview } = await renderMappingStep({ upload: { kind: 'plans' } });
    handlePreview.mockReturnValueOnce({ dateQuestion: DATE_QUESTION, result: null });
    await pressButton('Preview');
    const [, handleBack] = addListener.mock.lastCall;

    act(() => void handleBack());

    expect(screen.queryByText('Which date is 03/04/2027?')).toBeNull();
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('discards the date order after a return to the mapping', async () => {
    const { handlePreview } = await renderMappingStep({ upload: { kind: 'plans' } });
    handlePreview.mockReturnValueOnce({ dateQuestion: DATE_QUESTION, result: null });
    await pressButton('Preview');
    await pressButton(/4 Mar 2027/);
    await pressButton('Back');

    await pressButton('Preview');

    expect(getLastBody(handlePreview)).not.toHaveProperty('dateOrder');
  });

  it('asks before leaving with an uploaded file', async () => {
    await renderMappingStep();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
