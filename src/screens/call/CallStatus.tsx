import { useTranslation } from 'react-i18next';

import { isCallFailure, type ActiveCall } from '../../state/calls/activeCallSlice';
import { useOptionalAccount } from '../../state/hooks';
import { Text, useNow } from '../../ui';

export function useCallStatusLabel(call: ActiveCall): string {
  const { t } = useTranslation('calls');
  const isNoticeEnabled = useOptionalAccount()?.recordAnnouncement;
  if (call.outcome && isCallFailure(call.outcome)) return t(`failures.${call.outcome}.title`);
  if (call.phase !== 'connected') return t(`status.${call.phase}`);
  if (call.isHeld) return t('status.held');
  if (call.isRecording) return t('status.recording');
  return t(isNoticeEnabled ? 'status.notice' : 'status.connected');
}

/** Returns mm:ss, or h:mm:ss from one hour on. */
function formatElapsedTime(milliseconds: number): string {
  const time = new Date(Math.max(0, milliseconds)).toISOString().slice(11, 19);
  return time.replace(/^00:|^0/, '');
}

export function ElapsedTime({ since }: { since: number }) {
  const now = useNow(1000);
  return (
    <Text role="timer" variant="bodyLarge" color="onPrimary" tabular maxFontSizeMultiplier={1.3}>
      {formatElapsedTime(now - since)}
    </Text>
  );
}
