import type { RootState } from '../store';
import type { Tables } from '../tables';

export const selectPlans = (state: RootState): Tables['plans'] => state.replica.tables.plans;
