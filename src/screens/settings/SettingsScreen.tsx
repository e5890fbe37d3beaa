import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { isTimeOff } from '../../domain/workingHours';
import { translateErrorCode } from '../../i18n';
import { useAccount } from '../../state/hooks';
import { MenuGroup, MenuItem, Screen, showToast, SwitchRow, useDialogs, useFormat, useToday } from '../../ui';
import { useSignOutPrompt } from '../sync/useSignOutPrompt';
import { PermissionBanner } from './PermissionBanner';
import { useOpenStatusLabel } from './useOpenStatusLabel';
import { useUpdateAccount } from './useUpdateAccount';

const LANGUAGE_OPTIONS = [
  { value: 'el', label: 'Ελληνικά' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const today = useToday();
  const { confirm, chooseAction } = useDialogs();
  const account = useAccount();
  const openStatusLabel = useOpenStatusLabel();
  const updateAccount = useUpdateAccount();
  const requestSignOut = useSignOutPrompt();
  const lastDayOff = isTimeOff(account, today) ? account.timeOffUntil : null;

  async function saveChanges(changes: Schemas['PatchedAccountRequest']): Promise<void> {
    const result = await updateAccount.run(changes);
    if (!result.ok) showToast({ message: translateErrorCode(result.error.code, 'settings'), tone: 'error' });
  }

  async function toggleAnnouncement(recordAnnouncement: boolean): Promise<void> {
    const isConfirmed =
      recordAnnouncement ||
      (await confirm({
        title: t('announcement.confirmTitle'),
        message: t('announcement.confirmMessage'),
        confirmLabel: t('announcement.turnOff'),
        destructive: true,
      }));
    if (isConfirmed) await saveChanges({ recordAnnouncement });
  }

  async function chooseLanguage(): Promise<void> {
    const language = await chooseAction({
      title: t('language'),
      options: LANGUAGE_OPTIONS.map((option) => ({
        ...option,
        icon: option.value === account.language ? 'done' : 'checkboxEmpty',
      })),
    });
    if (language) await saveChanges({ language });
  }

  return (
    <Screen scroll padded={false} title={t('title')} subtitle={account.email}>
      <View>
        <PermissionBanner name="microphone" />
        <PermissionBanner name="notifications" />
        <MenuGroup title={t('groups.line')}>
          <MenuItem
            icon="callOutline"
            label={t('number.title')}
            value={account.businessNumber ? formatPhoneNumber(account.businessNumber) : t('number.pending')}
            onPress={() => router.push('/settings/number')}
          />
          <MenuItem
            icon="hours"
            label={t('hours.title')}
            value={lastDayOff ? undefined : openStatusLabel}
            onPress={() => router.push('/settings/hours')}
          />
          <MenuItem
            icon="timeOff"
            label={t('timeOff.title')}
            value={
              lastDayOff ? t('timeOff.until', { date: format.shortDate(format.toInstant(lastDayOff)) }) : undefined
            }
            onPress={() => router.push('/settings/time-off')}
          />
          <MenuItem icon="autoReply" label={t('reply.title')} onPress={() => router.push('/settings/reply')} />
          <SwitchRow
            inset
            icon="microphone"
            label={t('announcement.title')}
            description={t('announcement.description')}
            value={account.recordAnnouncement}
            disabled={updateAccount.isRunning}
            onValueChange={(isOn) => void toggleAnnouncement(isOn)}
          />
          <MenuItem icon="block" label={t('blocked')} onPress={() => router.push('/settings/blocked')} />
        </MenuGroup>
      </View>
      <MenuGroup title={t('groups.business')}>
        <MenuItem
          icon="business"
          label={t('business.title')}
          description={account.businessName}
          onPress={() => router.push('/settings/business')}
        />
        <MenuItem
          icon="vat"
          label={t('vat.title')}
          value={format.percent(account.defaultVatRateBps)}
          onPress={() => router.push('/settings/vat')}
        />
        <MenuItem icon="export" label={t('export.title')} onPress={() => router.push('/settings/export')} />
      </MenuGroup>
      <MenuGroup title={t('groups.account')}>
        <MenuItem
          icon="language"
          label={t('language')}
          value={LANGUAGE_OPTIONS.find(({ value }) => value === account.language)?.label}
          onPress={chooseLanguage}
        />
        <MenuItem icon="device" label={t('devices.title')} onPress={() => router.push('/settings/devices')} />
        <MenuItem icon="signOut" label={t('signOut')} trailing={null} onPress={requestSignOut} />
        <MenuItem
          destructive
          icon="delete"
          label={t('deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </MenuGroup>
    </Screen>
  );
}
