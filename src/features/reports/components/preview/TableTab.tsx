import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { IconButton, Row, Typography } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '../../../../shared/theme';
import { toggleSort } from '../../domain/definition';
import type { ReportResult } from '../../domain/types';
import { PAGE_SIZE } from '../../services/reportRequests';
import type { ReportBuilderViewModel } from '../../viewmodels/useReportBuilderViewModel';
import type { ReportPreview } from '../../viewmodels/useReportPreview';
import { ReportTable } from './ReportTable';

function Pager({ preview, rowCount }: { preview: ReportPreview; rowCount: number }): ReactElement {
  const { offset, setOffset } = preview;
  const endOffset = Math.min(offset + PAGE_SIZE, rowCount);
  return (
    <Row justify="space-between">
      <View style={styles.pageButton}>
        {offset > 0 && (
          <IconButton
            variant="outlined"
            icon="chevron-left"
            label={t('reports.table.previousPage')}
            onPress={() => setOffset(offset - PAGE_SIZE)}
          />
        )}
      </View>
      <Typography aria-live="polite" variant="label" color="textSecondary" isCentered>
        {t('reports.table.page', { first: offset + 1, last: endOffset, rowCount })}
      </Typography>
      <View style={styles.pageButton}>
        {endOffset < rowCount && (
          <IconButton
            variant="outlined"
            icon="chevron-right"
            label={t('reports.table.nextPage')}
            onPress={() => setOffset(endOffset)}
          />
        )}
      </View>
    </Row>
  );
}

interface Props {
  builder: ReportBuilderViewModel;
  result: ReportResult;
}

export function TableTab({ builder: { editor, preview }, result }: Props): ReactElement {
  const { colors } = useTheme();
  const { definition, setDefinition } = editor;
  return (
    <View style={styles.tab}>
      <ReportTable
        result={result}
        sorting={{
          sort: definition.sort,
          onSort: key => setDefinition(toggleSort(definition, key)),
        }}
        renderBody={(renderRow, totalsRow) => (
          <FlatList
            // A new key scrolls another page or order to its top.
            key={JSON.stringify([preview.offset, definition.sort])}
            data={result.rows}
            keyExtractor={(_row, index) => String(index)}
            renderItem={({ item, index }) => renderRow(item, index)}
            ListFooterComponent={totalsRow}
            initialNumToRender={14}
            refreshing={false}
            onRefresh={preview.query.reload}
          />
        )}
      />
      {(result.rowCount > PAGE_SIZE || preview.offset > 0) && (
        <Pager preview={preview} rowCount={result.rowCount} />
      )}
      {preview.query.status === 'loading' && (
        // The overlay also blocks taps on the headers of the previous result.
        <View style={[styles.overlay, { backgroundColor: colors.background }]}>
          <ActivityIndicator size="large" color={colors.link} aria-label={t('common.loading')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pageButton: { width: TOUCH_TARGET_SIZE },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center', opacity: 0.7 },
});
