import { type ReactElement, useState } from 'react';

import type { MaintenanceObject } from '../../../shared/api/types';
import {
  Banner,
  Card,
  Column,
  ListRow,
  OfflineBanner,
  RowCard,
  TextButton,
  Typography,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectLocationPath } from '../viewmodels/objectSelectors';

/** The header may truncate longer text, so the overview repeats it in full. */
const MAX_HEADER_TEXT_LENGTH = 40;
const MAX_COLLAPSED_TEXT_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

function TextBlock({ label, text }: { label: string; text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_COLLAPSED_TEXT_LENGTH;
  return (
    <Column>
      <Typography variant="label" color="textSecondary">
        {label}
      </Typography>
      <Typography numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Typography>
      {isCollapsible && (
        <TextButton
          label={t(isExpanded ? 'objects.showLess' : 'objects.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

/** The notices and the notes between the header and the tabs. */
export function ObjectOverview({ object }: { object: MaintenanceObject }): ReactElement {
  const navigation = useAppNavigation();
  const locationPath = useAppSelector(state => selectLocationPath(state, object));
  const blocks: { label: string; text: string }[] = [
    { label: t('objects.fields.name'), text: object.name },
    { label: t('objects.fields.location'), text: locationPath },
    { label: t('objects.fields.manufacturer'), text: object.manufacturer },
    { label: t('objects.fields.serialNo'), text: object.serialNo },
  ].filter(({ text }) => text.length > MAX_HEADER_TEXT_LENGTH);
  if (object.notes) {
    blocks.push({ label: t('objects.fields.notes'), text: object.notes });
  }
  return (
    <>
      <OfflineBanner behaviour="readable" />
      {object.status === 'retired' && (
        <Banner icon="archive-outline" message={t('objects.retiredNotice')} />
      )}
      {object.calibrationResult === 'failed' && (
        <RowCard>
          <ListRow
            hasChevron
            icon="alert-decagram-outline"
            iconTone="danger"
            title={t('affectedWork.title')}
            subtitle={t('affectedWork.notice')}
            onPress={() => navigation.navigate('AffectedWork', { objectId: object.id })}
          />
        </RowCard>
      )}
      {blocks.length > 0 && (
        <Card>
          {blocks.map(block => (
            <TextBlock key={block.label} {...block} />
          ))}
        </Card>
      )}
    </>
  );
}
