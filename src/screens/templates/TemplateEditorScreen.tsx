import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { Row as StoredRow } from '../../api/types';
import { pickChangedFields } from '../../domain/changedFields';
import { MAX_SMS_LENGTH } from '../../domain/smsSegments';
import { findUnknownPlaceholders, insertPlaceholder, PLACEHOLDERS, type Placeholder } from '../../domain/templates';
import { useEditedRow } from '../../state/useEditedRow';
import { useOutbox } from '../../state/useOutbox';
import {
  Button,
  Card,
  Chip,
  Column,
  FormScreen,
  FormTextField,
  Row,
  Text,
  useDialogs,
  useUnsavedChangesGuard,
} from '../../ui';
import { MissingRowScreen } from '../common/MissingRowScreen';
import { TemplatePreview } from './TemplatePreview';

const MAX_TITLE_LENGTH = 60;

function createSchema(t: TFunction<['templates', 'common', 'errors']>) {
  const buildText = (max: number) =>
    v.pipe(v.string(), v.trim(), v.nonEmpty(t('errors:required')), v.maxCodePoints(max, t('errors:tooLong', { max })));
  return v.object({
    title: buildText(MAX_TITLE_LENGTH),
    body: v.pipe(
      buildText(MAX_SMS_LENGTH),
      v.check(
        (body) => findUnknownPlaceholders(body).length === 0,
        ({ input }) => t('unknownPlaceholders', { placeholders: findUnknownPlaceholders(input).join(', ') }),
      ),
    ),
  });
}

/** Without a `templateId` route parameter, it creates a template. */
export function TemplateEditorScreen() {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const { t } = useTranslation('templates');
  const template = useEditedRow('templates', templateId);

  if (templateId && !template) return <MissingRowScreen title={t('edit')} icon="template" message={t('missing')} />;
  return <TemplateForm template={template} />;
}

function TemplateForm({ template }: { template?: StoredRow<'templates'> }) {
  const { t } = useTranslation(['templates', 'common', 'errors']);
  const outbox = useOutbox();
  const { confirm } = useDialogs();
  const [initialValues] = useState({ title: template?.title ?? '', body: template?.body ?? '' });
  const { control, handleSubmit, setFocus, setValue, formState } = useForm({
    mode: 'onChange',
    resolver: valibotResolver(createSchema(t)),
    defaultValues: initialValues,
  });
  const leave = useUnsavedChangesGuard(formState.isDirty);
  const body = useWatch({ control, name: 'body' });
  const selectionRef = useRef<{ start: number; end: number }>(null);

  function addPlaceholder(placeholder: Placeholder) {
    const selection = selectionRef.current ?? { start: body.length, end: body.length };
    const { text, cursorIndex } = insertPlaceholder(body, placeholder, selection);
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setValue('body', text, { shouldDirty: true, shouldValidate: true });
  }

  const saveTemplate = handleSubmit((values) => {
    if (template) {
      outbox.update('templates', template.id, pickChangedFields(initialValues, values));
    } else {
      outbox.create('templates', values);
    }
    leave();
  });

  async function deleteTemplate({ id, title }: StoredRow<'templates'>) {
    if (await confirm({ title: t('deleteTitle', { title }), confirmLabel: t('common:delete'), destructive: true })) {
      leave();
      outbox.remove('templates', id);
    }
  }

  return (
    <FormScreen
      title={t(template ? 'edit' : 'new')}
      actions={template && [{ icon: 'delete', label: t('delete'), onPress: () => deleteTemplate(template) }]}
      footer={<Button label={t('common:save')} onPress={saveTemplate} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('fields.title')}
          placeholder={t('titleExample')}
          autoFocus={!template}
          onSubmitEditing={() => setFocus('body')}
        />
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t('fields.body')}
          onSelectionChange={(event) => (selectionRef.current = event.nativeEvent.selection)}
        />
        <Column gap="sm">
          <Text variant="caption" color="onSurfaceVariant">
            {t('insert')}
          </Text>
          <Row wrap>
            {PLACEHOLDERS.map((placeholder) => (
              <Chip
                key={placeholder}
                tone="accent"
                icon="add"
                label={t(`placeholders.${placeholder}`)}
                onPress={() => addPlaceholder(placeholder)}
              />
            ))}
          </Row>
        </Column>
      </Card>
      <TemplatePreview body={body} />
    </FormScreen>
  );
}
