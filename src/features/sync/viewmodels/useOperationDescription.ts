import { shallowEqual } from 'react-redux';

import type { Operation } from '../../../shared/domain/operations';
import { useAppSelector } from '../../../shared/store/hooks';
import { describeOperation, type OperationDescription } from './describeOperation';

export function useOperationDescription(operation: Operation): OperationDescription {
  return useAppSelector(state => describeOperation(state, operation), shallowEqual);
}
