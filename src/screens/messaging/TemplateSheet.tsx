import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { fillTemplate } from '../../domain/templates';
import { selectNextAppointment } from '../../state/appointments';
import { useAccount, useAppSelector } from '../../state/hooks';
import { selectSortedTemplates } from '../../state/messaging';
import { Button, EmptyState, ListRow, Sheet, useNow } from '../../ui';
import { usePlaceholderLabels } from '../templates/usePlaceholderLabels';
import { fillForClient } from './placeholderValues';

type TemplateSheetProps = { client: Row<'clients'>; onSelect: (text: string) => void; onClose: () => void };

/** Lists the templates as they read for `client`. Mount it to open it. */
export function TemplateSheet({ client, onSelect, onClose }: TemplateSheetProps) {
  const { t } = useTranslation('templates');
  const account = useAccount();
  const now = useNow();
  const templates = useAppSelector(selectSortedTemplates);
  const nextAppointment = useAppSelector((state) => selectNextAppointment(state, client.id, now));
  const labels = usePlaceholderLabels();
  const isEmpty = templates.length === 0;

  function openTemplates() {
    onClose();
    router.push(isEmpty ? '/template/new' : '/templates');
  }

  return (
    <Sheet
      visible
      padded={false}
      onClose={onClose}
      title={t('title')}
      footer={<Button variant="tonal" label={t(isEmpty ? 'new' : 'manage')} onPress={openTemplates} />}
    >
      {isEmpty && <EmptyState icon="template" title={t('emptyTitle')} message={t('emptyMessage')} />}
      {templates.map((template) => {
        const text = fillForClient(template.body, client, account, nextAppointment?.startAt);
        return (
          <ListRow
            key={template.id}
            title={template.title}
            subtitle={fillTemplate(text, labels)}
            subtitleLines={2}
            onPress={() => {
              onClose();
              onSelect(text);
            }}
          />
        );
      })}
    </Sheet>
  );
}
