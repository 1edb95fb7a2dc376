import { type ReactElement, useState } from 'react';

import { useToast } from '../../../shared/components';
import {
  buildResourceChanges,
  ResourceEntrySheet,
  type ResourceValues,
} from '../../../shared/components/resources';
import type { Operation, OperationOf } from '../../../shared/domain/operations';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { keepExistingId } from '../../../shared/store/tables';
import { type Rejection, resendRejection } from '../../../shared/sync/rejections';
import { findResourceOfOperation } from '../viewmodels/describeOperation';
import { CodesEditSheet } from './CodesEditSheet';
import { TextEditSheet } from './TextEditSheet';

interface ResourceEditSheetProps {
  operation: OperationOf<'resource.create' | 'resource.update'>;
  onSave: (operation: Operation) => Promise<void>;
  onClose: () => void;
}

function ResourceEditSheet({
  operation,
  onSave,
  onClose,
}: ResourceEditSheetProps): ReactElement | null {
  const [state] = useState(useSession().store.getState);
  const { objects, resources } = state.replica.tables;
  const resource = findResourceOfOperation(state, operation);

  function applyValues(values: ResourceValues): Operation {
    if (operation.type === 'resource.create') {
      return { ...operation, payload: { ...operation.payload, ...values } };
    }
    const storedResource = resources.get(operation.recordId);
    return {
      ...operation,
      payload: storedResource ? buildResourceChanges(storedResource, values) : values,
    };
  }

  return resource ? (
    <ResourceEntrySheet
      resource={{ ...resource, toolObjectId: keepExistingId(objects, resource.toolObjectId) }}
      submitLabel={t('sync.rejection.resend')}
      onSave={values => onSave(applyValues(values))}
      onClose={onClose}
    />
  ) : null;
}

interface Props {
  rejection: Rejection;
  onClose: () => void;
}

/** Edits the cause of `rejection` and sends it again. A rejected event has its own screen. */
export function RejectionEditSheet({ rejection, onClose }: Props): ReactElement | null {
  const session = useSession();
  const showToast = useToast();
  const { operation } = rejection.cause;

  async function resendOperation(editedOperation: Operation): Promise<void> {
    await resendRejection(session, rejection, editedOperation);
    showToast(t('sync.rejection.resent'));
  }

  switch (operation.type) {
    case 'resource.create':
    case 'resource.update':
      return <ResourceEditSheet operation={operation} onSave={resendOperation} onClose={onClose} />;
    case 'order.codes':
    case 'order.complete':
      return (
        <CodesEditSheet
          orderId={operation.recordId}
          changes={operation.payload}
          onSave={payload => resendOperation({ ...operation, payload })}
          onClose={onClose}
        />
      );
    case 'order.step':
      return (
        <TextEditSheet
          label={t('sync.rejection.note')}
          text={operation.payload.note ?? ''}
          isOptional={operation.payload.outcome !== 'not_ok'}
          onSave={note =>
            resendOperation(
              note === (operation.payload.note ?? '')
                ? operation
                : { ...operation, payload: { ...operation.payload, note } },
            )
          }
          onClose={onClose}
        />
      );
    case 'order.cancel':
      return (
        <TextEditSheet
          label={t('orderDetail.cancellation.note')}
          text={operation.payload.note}
          onSave={note => resendOperation({ ...operation, payload: { note } })}
          onClose={onClose}
        />
      );
    case 'event.void':
      return (
        <TextEditSheet
          label={t('events.voiding.reason')}
          text={operation.payload.reason}
          onSave={reason => resendOperation({ ...operation, payload: { reason } })}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
