interface SortableTask {
  kind: 'callback' | 'next_step' | 'manual' | 'follow_up';
  done: boolean;
  dueAt: string | null;
  lastMissedAt: string | null;
  completedAt: string | null;
  createdAt: string;
}

interface TaskGroups<Task> {
  callbacks: Task[];
  nextSteps: Task[];
  completed: Task[];
}

/** Groups `tasks` for display: callbacks by latest missed call, other open tasks by due date with undated ones last. */
export function groupTasks<Task extends SortableTask>(tasks: readonly Task[]): TaskGroups<Task> {
  const openTasks = tasks.filter((task) => !task.done);
  const getMissedTime = (task: Task) => Date.parse(task.lastMissedAt ?? task.createdAt);
  const getDueTime = (task: Task) => (task.dueAt ? Date.parse(task.dueAt) : Number.MAX_SAFE_INTEGER);
  const getCompletionTime = (task: Task) => Date.parse(task.completedAt ?? task.createdAt);

  return {
    callbacks: openTasks
      .filter((task) => task.kind === 'callback')
      .sort((first, second) => getMissedTime(second) - getMissedTime(first)),
    nextSteps: openTasks
      .filter((task) => task.kind !== 'callback')
      .sort(
        (first, second) =>
          getDueTime(first) - getDueTime(second) || Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    // Completed tasks pile up for years, so each time is parsed once and not in every comparison.
    completed: tasks
      .filter((task) => task.done)
      .map((task) => ({ task, time: getCompletionTime(task) }))
      .sort((first, second) => second.time - first.time)
      .map(({ task }) => task),
  };
}
