import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { appendLink } from '../../domain/linkMessages';
import { useIsOnline } from '../../state/hooks';
import { Button, CardBubble, StatusChip, useFormat, type Tone } from '../../ui';
import { useViberShare } from '../messaging/useViberShare';
import { PhotoGrid } from '../photos/PhotoGrid';
import { AnsweredDetails } from './AnsweredDetails';

type ClientRequest = Row<'requests'>;

const STATUS_TONES: Record<ClientRequest['status'], Tone> = {
  open: 'warning',
  answered: 'success',
  expired: 'neutral',
};

export function RequestBubble({ request }: { request: ClientRequest }) {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const isOnline = useIsOnline();
  const shareLink = useViberShare(request.clientId);
  const { kind, status, answeredAt } = request;
  const subtitle = answeredAt
    ? format.relativeDayTime(answeredAt)
    : t(status === 'open' ? 'validUntil' : 'expiredOn', { date: format.shortDate(request.expiresAt) });
  return (
    <CardBubble
      direction={status === 'answered' ? 'in' : 'out'}
      icon={kind === 'photo' ? 'camera' : 'details'}
      title={t(`${kind}.title`)}
      subtitle={subtitle}
      trailing={<StatusChip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
    >
      {request.photoPaths.length > 0 && <PhotoGrid photos={request.photoPaths.map((path) => ({ path }))} />}
      <AnsweredDetails request={request} />
      {status === 'open' && (
        <Button
          compact
          variant="tonal"
          icon="share"
          label={t('shareLink')}
          disabled={!isOnline}
          onPress={() => shareLink(appendLink(request.message, request.publicUrl))}
        />
      )}
    </CardBubble>
  );
}
