import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SystemCall } from '../../services/systemCallUi';

const EXPECTED_OUTCOMES = ['completed', 'declined', 'missed', 'answeredElsewhere'] as const;

/** An outcome that stays on screen until the user dismisses it. */
export type CallFailure = 'busy' | 'noAnswer' | 'callerHungUp' | 'dropped' | 'microphoneDenied' | 'refused' | 'failed';
export type CallOutcome = (typeof EXPECTED_OUTCOMES)[number] | CallFailure;

export function isCallFailure(outcome: CallOutcome): outcome is CallFailure {
  return !EXPECTED_OUTCOMES.some((expectedOutcome) => expectedOutcome === outcome);
}

/** This phone's view of its current call, or of its last one once that has ended. */
export interface ActiveCall extends SystemCall {
  direction: 'in' | 'out';
  /** `incoming` rings this phone; `ringing` rings the client's. */
  phase: 'incoming' | 'connecting' | 'ringing' | 'connected' | 'ended';
  connectedAt: number | null;
  /** False while the recording notice plays. */
  isRecording: boolean;
  isMuted: boolean;
  isHeld: boolean;
  isSpeakerOn: boolean;
  outcome: CallOutcome | null;
  /** The server's error code when `outcome` is `refused`. */
  refusalCode: string | null;
  /** True once the call needs no place on screen. */
  isDismissed: boolean;
}

export const activeCallSlice = createSlice({
  name: 'activeCall',
  initialState: { call: null as ActiveCall | null },
  reducers: {
    callStarted(state, { payload }: PayloadAction<SystemCall & Pick<ActiveCall, 'direction'>>) {
      state.call = {
        ...payload,
        phase: payload.direction === 'in' ? 'incoming' : 'connecting',
        connectedAt: null,
        isRecording: false,
        isMuted: false,
        isHeld: false,
        isSpeakerOn: false,
        outcome: null,
        refusalCode: null,
        isDismissed: false,
      };
    },
    callChanged({ call }, { payload }: PayloadAction<Partial<ActiveCall>>) {
      if (call) Object.assign(call, payload);
    },
    callEnded({ call }, { payload: outcome }: PayloadAction<CallOutcome>) {
      if (!call) return;
      call.phase = 'ended';
      call.outcome = outcome;
      call.isDismissed = !isCallFailure(outcome);
    },
    callDismissed({ call }) {
      if (call?.phase === 'ended') call.isDismissed = true;
    },
  },
  selectors: {
    selectActiveCall: ({ call }) => call,
    selectIsInCall: ({ call }) => call !== null && call.phase !== 'ended',
  },
});

export const { callStarted, callChanged, callEnded, callDismissed } = activeCallSlice.actions;
export const { selectActiveCall, selectIsInCall } = activeCallSlice.selectors;
