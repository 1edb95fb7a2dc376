import type { ReactElement } from 'react';

import { GradientHeader, Screen, SegmentedControl } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import {
  BUILDER_TABS,
  type ReportBuilderParams,
  useReportBuilderViewModel,
} from '../viewmodels/useReportBuilderViewModel';
import { ExportBar } from './ExportBar';
import { CriteriaChips } from './preview/CriteriaChips';
import { PreviewContent } from './preview/PreviewContent';
import { SaveButton } from './SaveButton';
import { SetupTab } from './setup/SetupTab';
import { ActiveSetupSheet } from './sheets/ActiveSetupSheet';

const TAB_OPTIONS = BUILDER_TABS.map(value => ({ value, label: t(`reports.tabs.${value}`) }));

export function ReportBuilder(params: ReportBuilderParams): ReactElement {
  const builder = useReportBuilderViewModel(params);
  const { title, tab, changeTab, editor, preview } = builder;
  const rowCountText = preview.result && t('reports.rowCount', { count: preview.result.rowCount });
  return (
    <Screen>
      <GradientHeader
        title={title}
        subtitle={joinDetails(t('reports.report'), rowCountText)}
        actions={<SaveButton builder={builder} />}
      >
        <SegmentedControl variant="header" options={TAB_OPTIONS} value={tab} onChange={changeTab} />
      </GradientHeader>
      {tab === 'setup' ? (
        <SetupTab editor={editor} />
      ) : (
        <>
          <CriteriaChips editor={editor} />
          <PreviewContent builder={builder} />
        </>
      )}
      <ExportBar definition={{ ...editor.definition, name: title }} />
      <ActiveSetupSheet editor={editor} />
    </Screen>
  );
}
