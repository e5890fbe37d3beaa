import { createSelector } from '@reduxjs/toolkit';

import type { Row } from '../api/types';
import { compareNames } from '../domain/sorting';
import type { RootState } from './rootReducer';
import { selectRows } from './selectors';

export const selectSortedTemplates = createSelector(
  [(state: RootState) => selectRows(state, 'templates')],
  (templates) => [...templates].sort((first, second) => compareNames(first.title, second.title)),
);

/** Pending messages come soonest first, the others latest first. */
export const selectScheduledMessages = createSelector(
  [
    (state: RootState) => selectRows(state, 'scheduledMessages'),
    (_state: RootState, status: Row<'scheduledMessages'>['status']) => status,
  ],
  (scheduledMessages, status) =>
    scheduledMessages
      .filter((scheduledMessage) => scheduledMessage.status === status)
      .sort(
        (first, second) => (Date.parse(first.sendAt) - Date.parse(second.sendAt)) * (status === 'pending' ? 1 : -1),
      ),
);
