import type { TFunction } from 'i18next';

import type { Format } from '../../i18n/format';
import type { Client } from '../../state/clients';
import type { ColorName, IconName } from '../../ui';

type PreviewKind = Exclude<Client['previewKind'], ''>;

interface PreviewStyle {
  icon: IconName;
  color?: ColorName;
  /** `alone` shows the item's text instead of the kind's label, and `after` behind it. Otherwise it is not shown. */
  textPosition?: 'alone' | 'after';
}

const PREVIEW_STYLES: Record<PreviewKind, PreviewStyle> = {
  incoming_call: { icon: 'callIncoming' },
  outgoing_call: { icon: 'callOutgoing' },
  missed_call: { icon: 'callMissed' },
  unanswered_call: { icon: 'callOutgoing' },
  call_summary: { icon: 'suggest', textPosition: 'alone' },
  incoming_message: { icon: 'message', textPosition: 'alone' },
  outgoing_message: { icon: 'message', textPosition: 'after' },
  failed_message: { icon: 'failed', color: 'error', textPosition: 'after' },
  scheduled_message: { icon: 'schedule', textPosition: 'alone' },
  appointment: { icon: 'calendar', textPosition: 'after' },
  quote_sent: { icon: 'quoteOutline' },
  quote_viewed: { icon: 'viewed' },
  quote_accepted: { icon: 'accepted', color: 'success' },
  quote_declined: { icon: 'declined' },
  quote_expired: { icon: 'quoteOutline' },
  photo_request: { icon: 'cameraOutline' },
  details_request: { icon: 'details' },
  photos_received: { icon: 'photos' },
  details_received: { icon: 'details' },
  note: { icon: 'note', textPosition: 'alone' },
};

interface Preview {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

/** A generated SMS starts with the business name, which would take up most of a one-line preview. */
function removeSenderPrefix(text: string, businessName: string): string {
  const prefix = `${businessName}: `;
  return text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

function describeLastItem(
  client: Client,
  kind: PreviewKind,
  businessName: string,
  t: TFunction<'inbox'>,
  format: Format,
): string {
  const { textPosition } = PREVIEW_STYLES[kind];
  const text = removeSenderPrefix(client.previewText, businessName).replace(/\s+/g, ' ');
  if (text && textPosition === 'alone') return text;
  const label = t(`previews.${kind}`, { count: client.previewCount ?? 1 });
  if (text && textPosition === 'after') return `${label}: ${text}`;
  if (client.previewAmountCents !== null) return `${format.money(client.previewAmountCents)} · ${label}`;
  return kind === 'missed_call' && !client.name && !client.isHiddenNumber ? `${label} · ${t('newClient')}` : label;
}

/** The missed-call icon stays until the call is returned, also when a later item provides the text. */
export function buildPreview(client: Client, businessName: string, t: TFunction<'inbox'>, format: Format): Preview {
  const kind = client.previewKind;
  if (!kind) return { text: client.address };
  const text = describeLastItem(client, kind, businessName, t, format);
  const { icon, color } = PREVIEW_STYLES[kind];
  return client.hasMissedCall ? { text, icon: 'callMissed', color: 'error' } : { text, icon, color };
}
