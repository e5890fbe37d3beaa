import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { pickChangedFields } from '../../domain/changedFields';
import { collapseWhitespace } from '../../domain/text';
import { buildNewTask, type Task } from '../../state/tasks';
import { useEditedRow } from '../../state/useEditedRow';
import { useOutbox } from '../../state/useOutbox';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  haptics,
  useDialogs,
  useFormat,
  useUnsavedChangesGuard,
} from '../../ui';
import { ClientPickerField } from '../clients/ClientPickerField';
import { MissingRowScreen } from '../common/MissingRowScreen';
import { DueDateField } from './DueDateField';
import { MAX_TASK_TITLE_LENGTH } from './useCallTasks';

// A due date has no time. Noon stays on the same date if the account's zone changes.
const DUE_TIME = '12:00';

export function TaskEditorScreen() {
  const { t } = useTranslation('tasks');
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const task = useEditedRow('tasks', taskId);

  if (taskId && !task) return <MissingRowScreen title={t('form.editTitle')} icon="tasks" message={t('notFound')} />;
  return <TaskEditor task={task} />;
}

function TaskEditor({ task }: { task: Task | undefined }) {
  const { t } = useTranslation(['tasks', 'common']);
  const format = useFormat();
  const outbox = useOutbox();
  const { confirm } = useDialogs();
  const [defaultValues] = useState({
    title: task?.title ?? '',
    clientId: task?.clientId ?? null,
    dueDate: task?.dueAt ? format.toDateValue(task.dueAt) : '',
  });
  const schema = v.object({
    title: v.pipe(v.string(), v.transform(collapseWhitespace), v.nonEmpty(t('form.titleRequired'))),
    clientId: v.nullable(v.string()),
    dueDate: v.string(),
  });
  const { control, formState, handleSubmit } = useForm({ resolver: valibotResolver(schema), defaultValues });
  const leave = useUnsavedChangesGuard(formState.isDirty);

  function convertToFields({ dueDate, ...fields }: typeof defaultValues) {
    return { ...fields, dueAt: dueDate ? format.toInstant(dueDate, DUE_TIME) : null };
  }

  const submit = handleSubmit((values) => {
    const fields = convertToFields(values);
    if (task) outbox.update('tasks', task.id, pickChangedFields(convertToFields(defaultValues), fields));
    else outbox.create('tasks', buildNewTask(fields));
    haptics.success();
    leave();
  }, haptics.warning);

  async function confirmDelete(taskId: string) {
    if (!(await confirm({ title: t('form.deleteTitle'), confirmLabel: t('common:delete'), destructive: true }))) return;
    leave();
    outbox.remove('tasks', taskId);
  }

  return (
    <FormScreen
      title={t(task ? 'form.editTitle' : 'newTask')}
      footer={<Button label={t('common:save')} loading={formState.isSubmitSuccessful} onPress={submit} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          autoFocus={!task}
          maxLength={MAX_TASK_TITLE_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="clientId"
          render={({ field }) => (
            <ClientPickerField label={t('form.client')} clientId={field.value} onChange={field.onChange} isOptional />
          )}
        />
        <Controller
          control={control}
          name="dueDate"
          render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
        />
      </Card>
      {task?.clientId && (
        <Button
          variant="surface"
          icon="message"
          label={t('form.openThread')}
          onPress={() => router.push(`/thread/${task.clientId}`)}
        />
      )}
      {task && (
        <Button
          variant="destructive"
          icon="delete"
          label={t('form.delete')}
          onPress={() => void confirmDelete(task.id)}
        />
      )}
    </FormScreen>
  );
}
