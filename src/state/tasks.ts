import { createSelector } from '@reduxjs/toolkit';

import type { Row } from '../api/types';
import { groupTasks } from '../domain/tasks';
import type { NewRow } from './outbox';
import type { RootState } from './rootReducer';
import { selectClientRows, selectRows } from './selectors';

export type Task = Row<'tasks'>;

const selectTasks = (state: RootState) => selectRows(state, 'tasks');

export const selectTaskGroups = createSelector([selectTasks], groupTasks<Task>);

export const selectOpenTaskCount = createSelector([selectTasks], (tasks) => tasks.filter((task) => !task.done).length);

const selectNextStepTasks = createSelector([selectTasks], (tasks) => tasks.filter((task) => task.kind === 'next_step'));

export function selectHasNextStepTask(state: RootState, callId: string, stepIndex: number): boolean {
  return selectNextStepTasks(state).some((task) => task.sourceCallId === callId && task.stepIndex === stepIndex);
}

export function selectOpenCallback(state: RootState, clientId: string): Task | undefined {
  return selectClientRows(state, 'tasks', clientId).find((task) => task.kind === 'callback' && !task.done);
}

export function buildNewTask(fields: Partial<Task>): NewRow<'tasks'> {
  return {
    kind: 'manual',
    clientId: null,
    title: '',
    dueAt: null,
    done: false,
    completedAt: null,
    sourceCallId: null,
    stepIndex: null,
    sourceQuoteId: null,
    missedCount: 0,
    lastMissedAt: null,
    messageDraft: '',
    ...fields,
  };
}
