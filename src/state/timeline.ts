import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Row } from '../api/types';
import { sortByKey } from '../domain/sorting';
import type { RootState } from './rootReducer';
import { selectClientRows } from './selectors';

interface RowsByItemType {
  call: Row<'calls'>;
  message: Row<'messages'>;
  scheduledMessage: Row<'scheduledMessages'>;
  appointment: Row<'appointments'>;
  quote: Row<'quotes'>;
  request: Row<'requests'>;
  note: Row<'notes'>;
}

type ItemType = keyof RowsByItemType;
type ItemOfType<Type extends ItemType> = { type: Type; row: RowsByItemType[Type]; occurredAt: string };
export type TimelineItem = { [Type in ItemType]: ItemOfType<Type> }[ItemType];

/** An unchanged row keeps its item object, so that the list does not render it again. */
function createItemMapper<Type extends ItemType>(type: Type, getTime: (row: RowsByItemType[Type]) => string) {
  const toItem = weakMapMemoize((row: RowsByItemType[Type]) => ({ type, row, occurredAt: getTime(row) }));
  return (rows: readonly RowsByItemType[Type][]): ItemOfType<Type>[] => rows.map((row) => toItem(row));
}

export const toCallItems = createItemMapper('call', (call) => call.startedAt);
export const toMessageItems = createItemMapper('message', (message) => message.createdAt);
export const toNoteItems = createItemMapper('note', (note) => note.createdAt);
const toScheduledItems = createItemMapper('scheduledMessage', (scheduledMessage) => scheduledMessage.sendAt);
export const toAppointmentItems = createItemMapper('appointment', (appointment) => appointment.createdAt);
const toQuoteItems = createItemMapper('quote', (quote) => quote.createdAt);
const toRequestItems = createItemMapper('request', (request) => request.createdAt);

/** Oldest first. The timestamps are all in UTC, so they compare as strings. */
export const selectTimeline = createSelector(
  [
    (state: RootState, clientId: string) => selectClientRows(state, 'calls', clientId),
    (state: RootState, clientId: string) => selectClientRows(state, 'messages', clientId),
    (state: RootState, clientId: string) => selectClientRows(state, 'scheduledMessages', clientId),
    (state: RootState, clientId: string) => selectClientRows(state, 'appointments', clientId),
    (state: RootState, clientId: string) => selectClientRows(state, 'quotes', clientId),
    (state: RootState, clientId: string) => selectClientRows(state, 'requests', clientId),
    (state: RootState, clientId: string) => selectClientRows(state, 'notes', clientId),
  ],
  (calls, messages, scheduledMessages, appointments, quotes, requests, notes): TimelineItem[] =>
    sortByKey(
      [
        ...toCallItems(calls),
        ...toAppointmentItems(appointments),
        ...toQuoteItems(quotes),
        ...toRequestItems(requests),
        ...toMessageItems(messages),
        ...toNoteItems(notes),
        // Once sending begins, the scheduled message's own Message row stands for it.
        ...toScheduledItems(scheduledMessages.filter(({ messageId, status }) => !messageId && status !== 'cancelled')),
      ],
      (item) => item.occurredAt,
    ),
);
