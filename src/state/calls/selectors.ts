import { createSelector } from '@reduxjs/toolkit';

import type { Row } from '../../api/types';
import type { RootState } from '../rootReducer';
import { selectClientRows, selectRows } from '../selectors';

const RECENT_CALL_COUNT = 30;

const selectCalls = (state: RootState) => selectRows(state, 'calls');

/** Returns the client's number, which is empty for a withheld caller. */
export function getClientNumber(call: Row<'calls'>): string {
  return call.direction === 'in' ? call.fromNumber : call.toNumber;
}

function compareNewestFirst(first: Row<'calls'>, second: Row<'calls'>): number {
  return first.startedAt < second.startedAt ? 1 : -1;
}

export const selectRingingCalls = createSelector([selectCalls], (calls) =>
  calls.filter((call) => call.direction === 'in' && call.phase === 'ringing'),
);

/** Returns the last ended call of each number, newest first. */
export const selectRecentCalls = createSelector([selectCalls], (calls) => {
  const callsByNumber = new Map<string, Row<'calls'>>();
  for (const call of calls) {
    const phoneNumber = getClientNumber(call);
    const latestCall = callsByNumber.get(phoneNumber);
    if (phoneNumber && call.phase === 'ended' && (!latestCall || call.startedAt > latestCall.startedAt)) {
      callsByNumber.set(phoneNumber, call);
    }
  }
  return [...callsByNumber.values()].sort(compareNewestFirst).slice(0, RECENT_CALL_COUNT);
});

export function selectLastSummarizedCall(state: RootState, clientId: string): Row<'calls'> | undefined {
  return selectClientRows(state, 'calls', clientId)
    .filter((call) => call.summary)
    .sort(compareNewestFirst)[0];
}
