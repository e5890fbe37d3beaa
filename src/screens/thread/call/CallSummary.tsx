import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Row as StoredRow } from '../../../api/types';
import { translateErrorCode } from '../../../i18n';
import { useCommand } from '../../../state/useCommand';
import { Button, Column, Divider, haptics, Icon, Row, showToast, Spinner, Text } from '../../../ui';
import { useNextStepTask } from '../../tasks/useCallTasks';
import { AddedLabel } from './AddedLabel';
import { SuggestedActions } from './SuggestedActions';

const MAX_RETRY_COUNT = 3;

type CallProps = { call: StoredRow<'calls'> };

export function CallSummary({ call }: CallProps) {
  if (call.summaryState === 'none') return null;
  return (
    <>
      <Divider />
      {call.summaryState === 'pending' && <PendingSummary />}
      {call.summaryState === 'failed' && <FailedSummary key={call.id} call={call} />}
      {call.summaryState === 'done' && <FinishedSummary call={call} />}
    </>
  );
}

function PendingSummary() {
  const { t } = useTranslation('thread');
  return (
    <Row>
      <Spinner />
      <Text color="onSurfaceVariant" aria-live="polite" style={styles.fill}>
        {t('summary.pending')}
      </Text>
    </Row>
  );
}

function FailedSummary({ call }: CallProps) {
  const { t } = useTranslation(['thread', 'common']);
  const retry = useCommand((api, id: string) => api.POST('/calls/{id}/summary/retry', { params: { path: { id } } }));
  const canRetry = call.summaryRetryCount < MAX_RETRY_COUNT;

  async function retrySummary() {
    const result = await retry.run(call.id);
    if (!result.ok) showToast({ tone: 'error', message: translateErrorCode(result.error.code, 'thread') });
  }

  return (
    <Row>
      <Text role="alert" color="error" style={styles.fill}>
        {canRetry ? t('summary.failed') : t('summary.retriesExhausted', { count: MAX_RETRY_COUNT })}
      </Text>
      {canRetry && (
        <Button
          compact
          variant="tonal"
          icon="retry"
          label={t('common:retry')}
          loading={retry.isRunning}
          onPress={retrySummary}
        />
      )}
    </Row>
  );
}

function FinishedSummary({ call }: CallProps) {
  const { t } = useTranslation('thread');
  return (
    <>
      <Column gap="xs">
        <Row gap="xs">
          <Icon name="summary" size={15} color="accent" />
          <Text variant="captionStrong" color="accent">
            {t('summary.title')}
          </Text>
        </Row>
        <Text selectable>{call.summary}</Text>
      </Column>
      {call.nextSteps.length > 0 && (
        <Column gap="sm">
          <Text variant="captionStrong" color="onSurfaceVariant">
            {t('summary.nextSteps')}
          </Text>
          {call.nextSteps.map((title, stepIndex) => (
            <NextStepRow key={stepIndex} call={call} stepIndex={stepIndex} title={title} />
          ))}
        </Column>
      )}
      <SuggestedActions call={call} />
    </>
  );
}

function NextStepRow({ call, stepIndex, title }: CallProps & { stepIndex: number; title: string }) {
  const { t } = useTranslation('thread');
  const { isAdded, addTask } = useNextStepTask({ callId: call.id, clientId: call.clientId, stepIndex, title });

  function addAsTask() {
    haptics.tap();
    addTask();
  }

  return (
    <Row style={styles.step}>
      <Text style={styles.fill}>{title}</Text>
      {isAdded ? (
        <AddedLabel label={t('summary.added')} />
      ) : (
        <Button
          compact
          variant="tonal"
          icon="add"
          label={t('summary.task')}
          accessibilityLabel={t('summary.addAsTask', { step: title })}
          onPress={addAsTask}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, step: { minHeight: 36 } });
