import { useState } from 'react';

import { ApiError, hasErrorCode } from '../../../shared/api/ApiError';
import type { ErrorBody, Schemas } from '../../../shared/api/types';
import { useLeaveConfirmation } from '../../../shared/forms';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useSyncRefresh } from '../../../shared/hooks/useSyncRefresh';
import { t } from '../../../shared/i18n';
import { describeError } from '../../../shared/i18n/errors';
import { useSession } from '../../../shared/session/SessionContext';
import { buildDefaultOptions, getSheet } from '../domain/options';
import type { ImportOptions, ImportResult, ImportSheet, Upload } from '../domain/types';
import { commitUpload, fetchPreview } from '../services/importRequests';
import { useCommitLeaveConfirmation } from './useCommitLeaveConfirmation';

type Failure = Pick<ErrorBody, 'message' | 'fields'>;

export interface ImportViewModel {
  upload: Upload;
  sheet: ImportSheet;
  selectSheet: (sheetName: string) => void;
  options: ImportOptions;
  changeOptions: (changes: Partial<ImportOptions>) => void;
  /** Applies `changes` together with the new preview, so that a commit does what is shown. */
  loadPreview: Action<[changes: Partial<ImportOptions>]>;
  preview: ImportResult | null;
  closePreview: () => void;
  dateQuestion: Schemas['ImportDateQuestion'] | null;
  closeDateQuestion: () => void;
  commitImport: Action;
  result: ImportResult | null;
  isSyncing: boolean;
  failure: Failure | null;
}

function describeFailure(error: unknown): Failure {
  const fields = error instanceof ApiError ? error.fields : {};
  return { message: Object.values(fields).flat().join(' ') || describeError(error), fields };
}

function describeCommitFailure(error: unknown): Failure {
  return error instanceof ApiError
    ? describeFailure(error)
    : { message: t('imports.commit.outcomeUnknown'), fields: {} };
}

/** Takes an uploaded file through its mapping and its preview to the result. */
export function useImportViewModel(upload: Upload): ImportViewModel {
  const { api } = useSession();
  const { refreshing: isSyncing, onRefresh: syncAndGenerateOrders } = useSyncRefresh();
  const [options, setOptions] = useState(() => buildDefaultOptions(upload, upload.suggestedSheet));
  const [preview, setPreview] = useState<ImportResult | null>(null);
  const [dateQuestion, setDateQuestion] = useState<ImportViewModel['dateQuestion']>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  function replaceOptions(nextOptions: ImportOptions): void {
    setOptions(nextOptions);
    setFailure(null);
  }

  function selectSheet(sheetName: string): void {
    if (sheetName !== options.sheet) {
      replaceOptions(buildDefaultOptions(upload, sheetName));
    }
  }

  /** Another mapping can have other dates and other invalid rows, so both are asked again. */
  function closePreview(): void {
    replaceOptions({ ...options, dateOrder: undefined, skipInvalidRows: false });
    setPreview(null);
  }

  const loadPreview = useAction(async (changes: Partial<ImportOptions>) => {
    const nextOptions = { ...options, ...changes };
    setFailure(null);
    try {
      const response = await fetchPreview(api, upload.id, nextOptions);
      setOptions(nextOptions);
      setPreview(response.result);
      setDateQuestion(response.dateQuestion);
    } catch (error) {
      setFailure(describeFailure(error));
    }
  });

  const commitImport = useAction(async () => {
    setFailure(null);
    try {
      setResult(await commitUpload(api, upload.id, options));
      syncAndGenerateOrders();
    } catch (error) {
      if (hasErrorCode(error, 'invalid_rows')) {
        // Stored records changed after the preview, which therefore lacks these rows.
        loadPreview.run({});
      }
      setFailure(describeCommitFailure(error));
    }
  });

  useLeaveConfirmation(!result && !commitImport.isPending);
  useCommitLeaveConfirmation(commitImport.isPending);

  return {
    upload,
    sheet: getSheet(upload, options.sheet),
    selectSheet,
    options,
    changeOptions: changes => replaceOptions({ ...options, ...changes }),
    loadPreview,
    preview,
    closePreview,
    dateQuestion,
    closeDateQuestion: () => setDateQuestion(null),
    commitImport,
    result,
    isSyncing,
    failure,
  };
}
