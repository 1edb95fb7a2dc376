import { pressButton, pressControl, renderApp } from '../../support/renderApp';

const FILE = {
  name: 'register.xlsx',
  mediaType: 'application/zip',
  byteSize: 9000,
  uri: 'file:///register.xlsx',
};

export const MACHINE_SHEET = {
  name: 'Machines',
  rowCount: 2,
  columns: [
    { index: 0, letter: 'A', name: 'Asset ID', sampleValues: ['007', '008'] },
    { index: 2, letter: 'C', name: 'Known as', sampleValues: ['Pump', 'Press'] },
  ],
  suggestedMapping: { code: 0 },
};

const UPLOAD = {
  id: '00000000-0000-4000-8000-0000000000aa',
  kind: 'objects',
  targetFields: [
    { key: 'code', title: 'Code', hint: 'A blank code is generated.', isRequired: false },
    { key: 'name', title: 'Name', hint: 'What people call the object.', isRequired: true },
  ],
  sheets: [MACHINE_SHEET],
  suggestedSheet: 'Machines',
};

export function buildResult(values = {}) {
  return {
    newCount: 2,
    changedCount: 0,
    unchangedCount: 0,
    invalidCount: 0,
    rowErrors: [],
    rowErrorCount: 0,
    generatedCodeCount: 0,
    missingParentCount: 0,
    createdParentCount: 0,
    tree: [],
    dueOrderCount: 0,
    plans: [],
    ...values,
  };
}

export function buildPreview(resultValues = {}) {
  return { dateQuestion: null, result: buildResult(resultValues) };
}

export function getLastBody(handler) {
  return handler.mock.lastCall[0].body;
}

/** Opens the first step. The picker returns `file`, and preview and commit both return `result`. */
export async function renderFileStep({ file = {}, upload = {}, result = {} } = {}) {
  const chooseDocument = jest.fn(async () => ({ ...FILE, ...file }));
  const handleUpload = jest.fn(() => ({ ...UPLOAD, ...upload }));
  const handlePreview = jest.fn(() => buildPreview(result));
  const handleCommit = jest.fn(() => buildResult(result));
  const app = await renderApp({
    user: { role: 'planner' },
    adapters: { documentPicker: { chooseDocument } },
    handlers: {
      'post /imports': handleUpload,
      'post /imports/{id}/preview': handlePreview,
      'post /imports/{id}/commit': handleCommit,
    },
  });
  await pressControl('menuitem', 'Import');
  return { ...app, chooseDocument, handleUpload, handlePreview, handleCommit };
}

export async function renderMappingStep(options = {}) {
  const app = await renderFileStep(options);
  await pressButton('Choose file');
  return app;
}

export async function renderPreviewStep(options = {}) {
  const app = await renderMappingStep(options);
  await pressButton('Preview');
  return app;
}
