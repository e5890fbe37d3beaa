import type { Row } from '../../../src/api/types';
import { buildBaseRow } from './base';

/** An answered incoming call that has ended, without a recording or a summary. */
export function buildCall(overrides: Partial<Row<'calls'>> & { clientId: string }): Row<'calls'> {
  const base = buildBaseRow();
  return {
    ...base,
    direction: 'in',
    fromNumber: '+306940000101',
    toNumber: '+302100000100',
    deviceId: null,
    phase: 'ended',
    status: 'answered',
    endReason: 'completed',
    startedAt: base.createdAt,
    answeredAt: null,
    endedAt: null,
    durationSec: 120,
    automaticReply: null,
    hasRecording: false,
    waveform: [],
    hasTranscript: false,
    summary: '',
    nextSteps: [],
    summaryState: 'none',
    summaryRetryCount: 0,
    suggestedName: '',
    suggestedAddress: '',
    suggestedVisitAt: null,
    suggestedQuoteDescription: '',
    ...overrides,
  };
}
