import { combineReducers, configureStore, type Store, Tuple } from '@reduxjs/toolkit';

import type { User } from '../api/types';
import { localValuesReducer } from './localValues';
import { queueReducer } from './queue';
import { replicaReducer } from './replica';
import { statusReducer } from './status';
import { uploadsReducer } from './uploads';

const reducers = {
  replica: replicaReducer,
  queue: queueReducer,
  uploads: uploadsReducer,
  localValues: localValuesReducer,
  status: statusReducer,
};

export type RootState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> } & {
  /** The user as they were at sign-in. `selectCurrentUser` prefers the replica's newer row. */
  signedInUser: User;
};

export type StoredState = Pick<RootState, 'replica' | 'queue' | 'uploads' | 'localValues'>;
export type AppStore = Store<RootState>;

/** Each session has its own store, so a late response cannot reach another user's data. */
export function createStore(signedInUser: User, storedState: StoredState): AppStore {
  return configureStore({
    reducer: combineReducers({ ...reducers, signedInUser: () => signedInUser }),
    preloadedState: storedState,
    // The default development checks walk every record on each action, and no thunks are used.
    middleware: () => new Tuple(),
    devTools: false,
  });
}
