import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** Returns one id for the life of a form, so that saving again after a lost response adds no row. */
export function useNewRecordId(): string {
  const [id] = useState(() => createUuid());
  return id;
}
