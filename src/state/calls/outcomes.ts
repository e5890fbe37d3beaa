import type { Row } from '../../api/types';
import type { SoftphoneEndReason } from '../../services/softphone';
import type { SystemEndReason } from '../../services/systemCallUi';
import type { ActiveCall, CallOutcome } from './activeCallSlice';

/** Returns how the server's row ends the call on this phone, or null if the call goes on. */
export function getOutcomeFromRow(call: ActiveCall, row: Row<'calls'>): CallOutcome | null {
  if (call.phase === 'incoming') {
    if (row.phase === 'ringing') return null;
    return row.status === 'missed' ? 'missed' : 'answeredElsewhere';
  }
  if (row.phase !== 'ended') return null;
  // A server that missed the start of the talk presumes a failure, and corrects the row after the hang-up.
  if (call.phase === 'connected' && row.endReason === 'failed' && !row.answeredAt) return null;
  if (row.endReason === 'failed' || row.endReason === 'unavailable') return getOutcomeOfFailure(call);
  if (call.phase === 'connected' || row.endReason === 'completed') return 'completed';
  if (call.direction === 'in') return 'callerHungUp';
  if (row.endReason === 'busy' || row.endReason === 'declined') return 'busy';
  return 'noAnswer';
}

export function getOutcomeFromSoftphone(call: ActiveCall, reason: SoftphoneEndReason): CallOutcome {
  if (reason === 'failed') return getOutcomeOfFailure(call);
  return reason === 'microphoneUnavailable' ? 'microphoneDenied' : reason;
}

/** Returns the outcome when the network, the operating system or a timeout ends the call. */
export function getOutcomeOfFailure(call: ActiveCall): CallOutcome {
  if (call.phase === 'incoming') return 'missed';
  return call.phase === 'connected' ? 'dropped' : 'failed';
}

export const SYSTEM_END_REASONS: Record<CallOutcome, SystemEndReason> = {
  completed: 'remoteEnded',
  declined: 'endedByUser',
  missed: 'unanswered',
  answeredElsewhere: 'answeredElsewhere',
  busy: 'remoteEnded',
  noAnswer: 'unanswered',
  callerHungUp: 'remoteEnded',
  dropped: 'failed',
  microphoneDenied: 'failed',
  refused: 'failed',
  failed: 'failed',
};
