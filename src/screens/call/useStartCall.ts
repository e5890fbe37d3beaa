import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { isEmergencyNumber } from '../../domain/dialing';
import { formatPhoneNumber, isMobileNumber, parsePhoneNumber } from '../../domain/phoneNumbers';
import { useServices } from '../../services/context';
import { ensurePermission } from '../../services/permissions';
import { selectIsInCall } from '../../state/calls/activeCallSlice';
import { useAppSelector, useAppStore } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { useRuntime } from '../../state/RuntimeProvider';
import { selectIsOnline, selectOptionalAccount, selectRow } from '../../state/selectors';
import { haptics, showToast, useDialogs } from '../../ui';

type CallTarget = { clientId: string } | { phoneNumber: string };

function selectCallBlocker(state: RootState): 'inCall' | 'offline' | 'numberPending' | null {
  if (selectIsInCall(state)) return 'inCall';
  if (!selectIsOnline(state)) return 'offline';
  return selectOptionalAccount(state)?.businessNumber ? null : 'numberPending';
}

/** Returns why no call can be placed now, in the user's language, or null if one can. */
export function useCallBlocker(): string | null {
  const { t } = useTranslation('calls');
  const blocker = useAppSelector(selectCallBlocker);
  return blocker && t(`blockers.${blocker}`);
}

function showRefusal(message: string): void {
  haptics.warning();
  showToast({ message, tone: 'error' });
}

/** Returns a function that places a call, or tells the user why it cannot. */
export function useStartCall(): (target: CallTarget) => Promise<void> {
  const { t } = useTranslation(['calls', 'common']);
  const { permissions } = useServices();
  const { callController } = useRuntime();
  const store = useAppStore();
  const { chooseAction, confirm } = useDialogs();

  async function chooseClientNumber(clientId: string): Promise<string | undefined> {
    const client = selectRow(store.getState(), 'clients', clientId);
    const phones = client?.phones ?? [];
    if (phones.length === 0) showRefusal(t('noNumber'));
    if (phones.length <= 1) return phones[0];
    return chooseAction({
      title: t('chooseNumber'),
      message: client?.name,
      options: phones.map((phone) => ({
        value: phone,
        label: formatPhoneNumber(phone),
        description: t(isMobileNumber(phone) ? 'mobile' : 'landline'),
        icon: 'callOutline',
      })),
    });
  }

  function parseDialedNumber(text: string): string | null {
    const phoneNumber = parsePhoneNumber(text);
    if (!phoneNumber) showRefusal(t('errors.invalid_phone'));
    return phoneNumber;
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('failures.microphoneDenied.title'),
      message: t('failures.microphoneDenied.help'),
      confirmLabel: t('common:openSettings'),
    });
    if (isConfirmed) await permissions.openSettings();
  }

  return async (target) => {
    if ('phoneNumber' in target && isEmergencyNumber(target.phoneNumber)) {
      const number = target.phoneNumber;
      await openURL(`tel:${number}`).catch(() => showRefusal(t('systemDialerUnavailable', { number })));
      return;
    }
    const blocker = selectCallBlocker(store.getState());
    if (blocker) return showRefusal(t(`blockers.${blocker}`));
    const phoneNumber =
      'clientId' in target ? await chooseClientNumber(target.clientId) : parseDialedNumber(target.phoneNumber);
    if (!phoneNumber) return;
    if (!(await ensurePermission(permissions, 'microphone'))) return offerSettings();
    haptics.tap();
    callController.placeCall(phoneNumber);
  };
}
