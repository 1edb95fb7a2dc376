import type { ReactElement } from 'react';

import {
  Column,
  IconButton,
  ListRow,
  Row,
  RowCard,
  useConfirmation,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { formatEventTitle, joinDetails } from '../../../shared/i18n/formatRecords';
import { useRecord } from '../../../shared/store/hooks';
import type { EventDraft } from '../domain/eventForm';
import { useEventDrafts } from '../viewmodels/useEventDrafts';

interface RowProps {
  draft: EventDraft;
  onResume: (draft: EventDraft) => void;
}

function DraftRow({ draft, onResume }: RowProps): ReactElement {
  const askConfirmation = useConfirmation();
  const { discardDraft } = useEventDrafts();
  const title = formatEventTitle(draft.type, useRecord('objects', draft.objectId));
  const confirmDiscard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('events.drafts.discardTitle'),
      message: joinDetails(title, draft.description),
      confirmLabel: t('forms.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardDraft.run(draft.id);
    }
  });
  return (
    <Row>
      <Column fill>
        <ListRow
          title={title}
          subtitle={joinDetails(formatInstant(draft.occurredAt), draft.description)}
          onPress={() => onResume(draft)}
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        label={t('events.drafts.discard', { title })}
        onPress={confirmDiscard.run}
      />
    </Row>
  );
}

export function DraftList({
  drafts,
  onResume,
}: Pick<RowProps, 'onResume'> & { drafts: readonly EventDraft[] }): ReactElement {
  return (
    <RowCard title={t('events.drafts.title')} icon="file-edit-outline">
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} onResume={onResume} />
      ))}
    </RowCard>
  );
}
