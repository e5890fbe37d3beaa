import { useAppStore, useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { buildNewTask, selectHasNextStepTask, selectOpenCallback, type Task } from '../../state/tasks';
import { useOutbox } from '../../state/useOutbox';
import { haptics } from '../../ui';

export const MAX_TASK_TITLE_LENGTH = 500;

type CallTask = { isAdded: boolean; addTask: () => void };
type CallReference = { callId: string; clientId: string };

function useCallTask(selectIsAdded: (state: RootState) => boolean, fields: Partial<Task>): CallTask {
  const store = useAppStore();
  const outbox = useOutbox();
  return {
    isAdded: useAppSelector(selectIsAdded),
    addTask() {
      // Read from the store, because a second tap can arrive before the next render.
      if (selectIsAdded(store.getState())) return;
      outbox.create('tasks', buildNewTask(fields));
      haptics.success();
    },
  };
}

/** "Add as task" on a next step of a call's summary. */
export function useNextStepTask(step: CallReference & { stepIndex: number; title: string }): CallTask {
  const { callId, clientId, stepIndex, title } = step;
  return useCallTask((state) => selectHasNextStepTask(state, callId, stepIndex), {
    kind: 'next_step',
    clientId,
    sourceCallId: callId,
    stepIndex,
    title: title.slice(0, MAX_TASK_TITLE_LENGTH),
  });
}

/** "Remind me to call again" on an outgoing call that nobody answered. */
export function useCallbackReminder({ callId, clientId }: CallReference): CallTask {
  return useCallTask((state) => selectOpenCallback(state, clientId) !== undefined, {
    kind: 'callback',
    clientId,
    sourceCallId: callId,
  });
}
