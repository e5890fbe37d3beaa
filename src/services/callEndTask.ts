import * as Calls from 'expo-callkit-telecom';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK_NAME = 'call-end';

interface CallEndEvent {
  serverCallId: string;
  reason: Calls.CallEndedReason;
}

async function stopRinging({ serverCallId, reason }: CallEndEvent): Promise<void> {
  const session = await Calls.getActiveCallSession();
  if (session?.status === 'ringing' && session.incomingCallEvent?.serverCallId === serverCallId) {
    await Calls.reportCallEnded(session.id, reason);
  }
}

/**
 * Android rings a closed app without starting JavaScript, so the server sends a second push when the ringing must
 * stop, which runs this task. Call it while the entry module loads. iOS starts the app for the VoIP push itself.
 */
export function registerCallEndTask(): void {
  if (Platform.OS !== 'android') return;
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data: payload }) => {
    const eventJson = 'data' in payload ? payload.data.callEnded : undefined;
    if (typeof eventJson === 'string') await stopRinging(JSON.parse(eventJson));
  });
  Notifications.registerTaskAsync(TASK_NAME).catch(console.warn);
}
