import { combineSlices } from '@reduxjs/toolkit';

import { activeCallSlice } from './calls/activeCallSlice';
import { photoUploadsSlice } from './photoUploadsSlice';
import { repliesSlice } from './repliesSlice';
import { sessionSlice } from './sessionSlice';
import { cacheSlice } from './sync/cacheSlice';
import { outboxSlice } from './sync/outboxSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  cacheSlice,
  outboxSlice,
  activeCallSlice,
  photoUploadsSlice,
  repliesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
