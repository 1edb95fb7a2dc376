import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Resource } from '../../api/types';
import type { OperationDraft } from '../../domain/operations';
import type { Measurement } from '../../domain/resources';
import { t } from '../../i18n';
import { useSession } from '../../session/SessionContext';
import { useAppSelector } from '../../store/hooks';
import { selectResourcesOfParent } from '../../store/selectors/resources';
import { enqueueOperations } from '../../sync/queueActions';
import { useToast } from '..';
import { describeLimitFault } from './formatResources';
import { type ResourceActions, ResourceEditor } from './ResourceEditor';
import { buildResourceChanges } from './resourceForm';
import { useFaultOffer } from './useFaultOffer';

interface ResourceParent extends Pick<Resource, 'parentType' | 'parentId'> {
  /** The parent's `version`. */
  baseVersion: number;
}

function useQueuedResourceActions({ baseVersion, ...parent }: ResourceParent): ResourceActions {
  const session = useSession();
  const showToast = useToast();

  async function enqueueChange(draft: OperationDraft): Promise<void> {
    await enqueueOperations(session, [draft]);
    showToast(
      t(draft.type === 'resource.delete' ? 'resources.removal.done' : 'resources.form.saved'),
    );
  }

  return {
    addResource: values =>
      enqueueChange({
        type: 'resource.create',
        recordId: createUuid(),
        baseVersion,
        payload: { ...parent, ...values },
      }),
    changeResource: (resource, values) =>
      enqueueChange({
        type: 'resource.update',
        recordId: resource.id,
        baseVersion: resource.version,
        payload: buildResourceChanges(resource, values),
      }),
    removeResource: ({ id, version }) =>
      enqueueChange({ type: 'resource.delete', recordId: id, baseVersion: version }),
  };
}

interface Props extends ResourceParent {
  objectId: string;
  isReadOnly?: boolean;
  /** Whether an out-of-limit measurement offers a fault event. */
  offersFault?: boolean;
}

/** The resources of a stored order or event. Every change goes through the queue. */
export function ResourceSection({
  parentType,
  parentId,
  baseVersion,
  objectId,
  isReadOnly,
  offersFault = true,
}: Props): ReactElement {
  const resources = useAppSelector(state => selectResourcesOfParent(state, parentId));
  const actions = useQueuedResourceActions({ parentType, parentId, baseVersion });
  const { openFaultEntry } = useFaultOffer();

  function recordFault(measurement: Measurement): void {
    openFaultEntry({
      objectId,
      workOrderId: parentType === 'work_order' ? parentId : undefined,
      description: describeLimitFault(measurement),
    });
  }

  return (
    <ResourceEditor
      resources={resources}
      actions={actions}
      isReadOnly={isReadOnly}
      onRecordFault={offersFault ? recordFault : undefined}
    />
  );
}
