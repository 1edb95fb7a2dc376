import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import type { FieldBinding } from '../../../shared/components';
import { type ResourceActions, ResourceEditor } from '../../../shared/components/resources';
import { buildQueuedResource } from '../../../shared/domain/projectResources';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUserId } from '../../../shared/store/selectors/session';
import { buildResourceOperation, type DraftResource } from '../domain/eventForm';

interface Props extends FieldBinding<DraftResource[]> {
  eventId: string;
}

/** Edits resources as a form value. They are enqueued together with their event. */
export function DraftResources({ eventId, value: entries, onChange }: Props): ReactElement {
  const userId = useAppSelector(selectUserId);
  const actions: ResourceActions = {
    addResource: async values =>
      onChange([...entries, { id: createUuid(), recordedAt: new Date().toISOString(), values }]),
    changeResource: async ({ id }, values) =>
      onChange(entries.map(entry => (entry.id === id ? { ...entry, values } : entry))),
    removeResource: async ({ id }) => onChange(entries.filter(entry => entry.id !== id)),
  };
  const resources = entries.map(entry =>
    buildQueuedResource(buildResourceOperation(eventId, entry), userId),
  );
  return <ResourceEditor resources={resources} actions={actions} />;
}
