import { configureStore, type EnhancedStore, type UnknownAction } from '@reduxjs/toolkit';

import { rootReducer, type RootState } from './rootReducer';
import { sessionEnded } from './sessionSlice';

export type AppStore = EnhancedStore<RootState>;
export type AppDispatch = AppStore['dispatch'];

export function createStore(): AppStore {
  return configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      rootReducer(sessionEnded.match(action) ? undefined : state, action),
    // Both development checks walk every cached row on every action.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
