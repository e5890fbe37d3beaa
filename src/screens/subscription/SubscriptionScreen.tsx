import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requireApiError } from '../../api/errors';
import { translateErrorCode } from '../../i18n';
import type { Plan, Subscription } from '../../services/billing';
import { useIsOnline } from '../../state/hooks';
import {
  Banner,
  Button,
  Card,
  ErrorState,
  haptics,
  IconLine,
  radii,
  Row,
  Screen,
  showToast,
  Skeleton,
  StatusChip,
  Text,
  useFormat,
} from '../../ui';
import { PlanPicker } from './PlanPicker';
import { useSubscription } from './useSubscription';

const STATUS_TONES = { trial: 'accent', active: 'success', expired: 'error' } as const;

export function SubscriptionScreen() {
  const { t } = useTranslation('subscription');
  const isOnline = useIsOnline();
  const { billing, data: subscription, error, refetch, setData } = useSubscription();
  const [chosenPlanId, setChosenPlanId] = useState<Plan['id']>();
  const [runningAction, setRunningAction] = useState<'purchase' | 'restore'>();

  if (!subscription) {
    return (
      <Screen scroll title={t('title')}>
        {error ? (
          <ErrorState message={translateErrorCode(error.code)} onRetry={refetch} />
        ) : (
          <Skeleton height={320} radius={radii.card} />
        )}
      </Screen>
    );
  }

  const planId = chosenPlanId ?? subscription.order?.planId ?? subscription.planId ?? 'yearly';
  const isOrdered = subscription.order?.status === 'pending' && subscription.order.planId === planId;

  async function runAction(action: 'purchase' | 'restore'): Promise<void> {
    setRunningAction(action);
    try {
      const result = await (action === 'purchase' ? billing.purchase(planId) : billing.restore());
      await setData(result);
      if (action === 'restore') showToast({ message: t('restored') });
      else if (result.order === null) showToast({ message: t('granted'), tone: 'success' });
      else if (result.order.status === 'refused') haptics.warning();
    } catch (cause) {
      showToast({ message: translateErrorCode(requireApiError(cause).code), tone: 'error' });
    } finally {
      setRunningAction(undefined);
    }
  }

  const footer = (
    <>
      {subscription.order?.status === 'refused' && <Banner rounded tone="error" icon="error" message={t('refused')} />}
      <Button
        label={t(subscription.planId ? 'renew' : 'subscribe')}
        disabled={!isOnline || isOrdered}
        loading={runningAction === 'purchase'}
        onPress={() => runAction('purchase')}
      />
    </>
  );
  return (
    <Screen scroll title={t('title')} onRefresh={refetch} footer={footer}>
      {error && <Banner rounded icon="offline" message={t('unreachable')} />}
      <StatusCard subscription={subscription} />
      {subscription.order?.status === 'pending' && (
        <Card title={t('pendingTitle')}>
          <Text>{t('pendingHelp', { plan: t(`plans.${subscription.order.planId}`) })}</Text>
          <Text selectable variant="bodyStrong">
            {subscription.paymentInstructions}
          </Text>
        </Card>
      )}
      <PlanPicker plans={subscription.plans} selectedId={planId} onSelect={setChosenPlanId} />
      <Card title={t('includedTitle')}>
        <IconLine icon="call" text={t('included.line')} />
        <IconLine icon="summary" text={t('included.summaries')} />
        <IconLine icon="autoReply" text={t('included.messages')} />
        <IconLine icon="quote" text={t('included.quotes')} />
      </Card>
      <Button
        variant="text"
        label={t('restore')}
        disabled={!isOnline}
        loading={runningAction === 'restore'}
        onPress={() => runAction('restore')}
      />
    </Screen>
  );
}

function StatusCard({ subscription: { status, planId, expiresAt } }: { subscription: Subscription }) {
  const { t } = useTranslation('subscription');
  const date = useFormat().date(expiresAt);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="title">{planId ? `Oriste · ${t(`plans.${planId}`)}` : 'Oriste'}</Text>
        <StatusChip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
      </Row>
      <Text color="onSurfaceVariant">{t(status === 'expired' ? 'expiredOn' : 'validUntil', { date })}</Text>
    </Card>
  );
}
