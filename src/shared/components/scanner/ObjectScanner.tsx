import { type ReactElement, useState } from 'react';

import type { MaintenanceObject } from '../../api/types';
import { isWrenchlineLabel } from '../../domain/labels';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectObjects } from '../../store/selectors/objects';
import { selectIsReplicaComplete } from '../../store/selectors/session';
import {
  Banner,
  Button,
  type ButtonProps,
  EmptyState,
  IconButton,
  ListRow,
  RowCard,
  SearchField,
} from '..';
import { buildObjectRowProps } from '../records/objectRowProps';
import { CameraPanel } from './CameraPanel';
import { type ObjectScannerProps, useObjectScanner } from './useObjectScanner';

// A placeholder serial number such as "n/a" can match thousands of objects.
const MAX_LISTED_MATCH_COUNT = 30;
const MAX_QUOTED_TEXT_LENGTH = 120;

function UnknownLabelState(props: { text: string; action: ButtonProps }): ReactElement {
  const isReplicaComplete = useAppSelector(selectIsReplicaComplete);
  const cause = isWrenchlineLabel(props.text)
    ? t('scan.unknown.label')
    : t('scan.unknown.text', { text: props.text.slice(0, MAX_QUOTED_TEXT_LENGTH) });
  return (
    <EmptyState
      icon="qrcode-remove"
      tone="warning"
      title={t('scan.unknown.title')}
      message={isReplicaComplete ? cause : t('scan.unknown.firstSync')}
      action={props.action}
    />
  );
}

function MatchList({
  matches,
  onChoose,
  getDisabledReason,
}: ObjectScannerProps & { matches: MaintenanceObject[] }): ReactElement {
  const objects = useAppSelector(selectObjects);
  return (
    <>
      {matches.length > MAX_LISTED_MATCH_COUNT && (
        <Banner message={t('scan.tooManyMatches', { listedCount: MAX_LISTED_MATCH_COUNT })} />
      )}
      <RowCard title={t('scan.matches', { count: matches.length })} icon="qrcode">
        {matches.slice(0, MAX_LISTED_MATCH_COUNT).map(object => (
          <ListRow
            key={object.id}
            {...buildObjectRowProps(objects, object, getDisabledReason?.(object))}
            onPress={() => onChoose(object.id)}
          />
        ))}
      </RowCard>
    </>
  );
}

/** Identifies one object by camera or by typed text. Render it in a scroll view that can grow. */
export function ObjectScanner(props: ObjectScannerProps): ReactElement {
  const { unresolvedText, matches, resolveLabel, restartScan } = useObjectScanner(props);
  const [typedText, setTypedText] = useState('');
  const submitTypedText = (): void => resolveLabel(typedText);
  const restartButton: ButtonProps = {
    label: t('scan.again'),
    icon: 'qrcode-scan',
    onPress: restartScan,
  };
  return (
    <>
      <SearchField
        label={t('scan.manualEntry')}
        value={typedText}
        onChange={setTypedText}
        onSubmit={submitTypedText}
        accessory={
          typedText.trim() !== '' && (
            <IconButton
              variant="outlined"
              icon="arrow-right"
              label={t('scan.find')}
              onPress={submitTypedText}
            />
          )
        }
      />
      {unresolvedText === null && <CameraPanel onRead={resolveLabel} />}
      {unresolvedText !== null && matches.length === 0 && (
        <UnknownLabelState text={unresolvedText} action={restartButton} />
      )}
      {matches.length > 0 && (
        <>
          <MatchList {...props} matches={matches} />
          <Button variant="secondary" {...restartButton} />
        </>
      )}
    </>
  );
}
