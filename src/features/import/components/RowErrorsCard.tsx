import { type ReactElement, useState } from 'react';

import type { Schemas } from '../../../shared/api/types';
import { ListRow, PickerSheet, RowCard, Typography } from '../../../shared/components';
import { normalizeSearchText } from '../../../shared/domain/text';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { ImportResult } from '../domain/types';

const INLINE_ERROR_COUNT = 3;

type RowError = Schemas['ImportRowError'];

/** "Row 4 · Type (C)" */
function formatPosition({ rowNumber, columnName, columnLetter }: RowError): string {
  return joinDetails(
    t('imports.rowErrors.row', { rowNumber }),
    columnName && columnLetter && t('imports.column', { name: columnName, letter: columnLetter }),
  );
}

function formatValue({ value, columnLetter }: RowError): string | undefined {
  if (columnLetter === null) {
    return undefined;
  }
  return value ? t('imports.rowErrors.value', { value }) : t('imports.rowErrors.emptyCell');
}

function getSearchText(error: RowError): string {
  return normalizeSearchText(joinDetails(formatPosition(error), error.value, error.message));
}

function ErrorRow({ error }: { error: RowError }): ReactElement {
  return (
    <ListRow isTextComplete title={formatPosition(error)} subtitle={formatValue(error)}>
      <Typography variant="caption" color="danger">
        {error.message}
      </Typography>
    </ListRow>
  );
}

export function RowErrorsCard({ result }: { result: ImportResult }): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (result.rowErrorCount === 0) {
    return null;
  }
  const errors = result.rowErrors.map((error, index) => ({ ...error, id: String(index) }));
  const heading = t('imports.rowErrors.heading', { count: result.rowErrorCount });
  const isPartial = errors.length < result.rowErrorCount;
  return (
    <>
      <RowCard icon="alert-circle-outline" title={heading}>
        {errors.slice(0, INLINE_ERROR_COUNT).map(error => (
          <ErrorRow key={error.id} error={error} />
        ))}
        {errors.length > INLINE_ERROR_COUNT && (
          <ListRow
            hasChevron
            title={t('imports.rowErrors.showMore')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowCard>
      {isSheetOpen && (
        <PickerSheet
          title={
            isPartial ? t('imports.rowErrors.partialHeading', { count: errors.length }) : heading
          }
          items={errors}
          getSearchText={getSearchText}
          renderRow={error => <ErrorRow error={error} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
