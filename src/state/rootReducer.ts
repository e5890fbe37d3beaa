import { combineSlices } from '@reduxjs/toolkit';

import { activeCallSlice } from './calls/activeCallSlice';
import { photoUploadsSlice } from './photoUploads';
import { sessionSlice } from './sessionSlice';
import { cacheSlice } from './sync/cacheSlice';
import { outboxSlice } from './sync/outboxSlice';

/** A feature adds its own slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(sessionSlice, cacheSlice, outboxSlice, activeCallSlice, photoUploadsSlice);

export type RootState = ReturnType<typeof rootReducer>;
