import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { type FieldsOf, omitUnchangedValues } from '../forms/omitUnchangedValues';
import type { Session } from '../session/Session';
import { useSession } from '../session/SessionContext';

/**
 * Returns a function that creates one record, however often a form is submitted. After a lost
 * response the server answers `create` with the first version, so `update` sends the edits since.
 *
 * `immutableValue` is a field that `update` cannot change. Each distinct one gets its own record.
 */
export function useRecordCreation<Values extends object, Row extends FieldsOf<Values>>(
  create: (session: Session, body: Values & { id: string }) => Promise<Row>,
  update: (session: Session, id: string, changes: NoInfer<Partial<Values>>) => Promise<Row>,
): (values: Values, immutableValue?: string) => Promise<Row> {
  const session = useSession();
  const sentIdsRef = useRef(new Map<string | undefined, string>());

  return async (values, immutableValue) => {
    const sentId = sentIdsRef.current.get(immutableValue);
    const id = sentId ?? createUuid();
    sentIdsRef.current.set(immutableValue, id);
    const record = await create(session, { ...values, id });
    const changes = omitUnchangedValues(values, record);
    return sentId && Object.keys(changes).length > 0 ? update(session, id, changes) : record;
  };
}
