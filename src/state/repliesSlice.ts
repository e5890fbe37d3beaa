import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StoredReply<Data = unknown> = { data: Data; fetchedAt: number };
type ReplyAction = PayloadAction<{ key: string; reply: StoredReply }>;

const initialState: Record<string, StoredReply> = {};

/** The last reply of each route that is not synced, by storage key. */
export const repliesSlice = createSlice({
  name: 'replies',
  initialState,
  reducers: {
    replyFetched(state, { payload }: ReplyAction) {
      state[payload.key] = payload.reply;
    },
    replyRestored(state, { payload }: ReplyAction) {
      state[payload.key] ??= payload.reply;
    },
  },
});

export const { replyFetched, replyRestored } = repliesSlice.actions;
