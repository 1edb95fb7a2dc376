import { type ReactElement, useState } from 'react';

import type { Resource, ResourceKind } from '../../api/types';
import { sortBy } from '../../domain/collections';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatRecords';
import { useSession } from '../../session/SessionContext';
import { Column, RowCard, useConfirmation } from '..';
import { describeResource } from './formatResources';
import { ResourceEntrySheet } from './ResourceEntrySheet';
import type { ResourceValues } from './resourceForm';
import { ResourceRow } from './ResourceRow';
import { ResourceTiles } from './ResourceTiles';
import type { ResourceEntryParams } from './useResourceEntryViewModel';

export interface ResourceActions {
  addResource: (values: ResourceValues) => Promise<void>;
  changeResource: (resource: Resource, values: ResourceValues) => Promise<void>;
  removeResource: (resource: Resource) => Promise<void>;
}

interface Props extends Pick<ResourceEntryParams, 'onRecordFault'> {
  resources: readonly Resource[];
  actions: ResourceActions;
  isReadOnly?: boolean;
}

/** The tiles, the entries and the entry sheet. `actions` decides where a change is stored. */
export function ResourceEditor({
  resources,
  actions,
  isReadOnly = false,
  onRecordFault,
}: Props): ReactElement {
  const { store } = useSession();
  const askConfirmation = useConfirmation();
  const [addedKind, setAddedKind] = useState<ResourceKind | null>(null);
  const [editedResource, setEditedResource] = useState<Resource | null>(null);

  const confirmRemoval = useAction(async (resource: Resource) => {
    const { title, details } = describeResource(resource, store.getState().replica.tables);
    const isConfirmed = await askConfirmation({
      title: t('resources.removal.title'),
      message: joinDetails(title, details),
      confirmLabel: t('resources.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await actions.removeResource(resource);
      setEditedResource(null);
    }
  });

  return (
    <Column gap="md">
      <ResourceTiles resources={resources} onAdd={isReadOnly ? undefined : setAddedKind} />
      {resources.length > 0 && (
        <RowCard title={t('resources.title')} icon="toolbox-outline">
          {sortBy(resources, ({ recordedAt }) => Date.parse(recordedAt)).map(resource => (
            <ResourceRow
              key={resource.id}
              resource={resource}
              onPress={isReadOnly ? undefined : () => setEditedResource(resource)}
            />
          ))}
        </RowCard>
      )}
      {addedKind && (
        <ResourceEntrySheet
          resource={{ kind: addedKind }}
          onSave={actions.addResource}
          onRecordFault={onRecordFault}
          onClose={() => setAddedKind(null)}
        />
      )}
      {editedResource && (
        <ResourceEntrySheet
          resource={editedResource}
          onSave={values => actions.changeResource(editedResource, values)}
          onRemove={() => confirmRemoval.run(editedResource)}
          onRecordFault={onRecordFault}
          onClose={() => setEditedResource(null)}
        />
      )}
    </Column>
  );
}
