import { buildNewTask, type Task } from '../../../src/state/tasks';
import { buildBaseRow } from './base';

export function buildTask(overrides: Partial<Task> = {}): Task {
  return { ...buildNewTask({ title: 'Παράγγειλε σιφόνι' }), ...buildBaseRow(), ...overrides };
}
