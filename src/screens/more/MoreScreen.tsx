import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useAccount } from '../../state/hooks';
import { Avatar, ListRow, MenuGroup, MenuItem, Screen } from '../../ui';
import { RenewalNotice } from '../subscription/RenewalNotice';

export const MoreScreen = memo(function MoreScreen() {
  const { t } = useTranslation(['settings', 'common', 'subscription']);
  const { businessName, businessNumber } = useAccount();
  return (
    <Screen scroll padded={false} kind="tab" title={t('common:tabs.more')}>
      <View>
        <RenewalNotice />
        <ListRow
          leading={<Avatar name={businessName} />}
          title={businessName}
          subtitle={businessNumber ? formatPhoneNumber(businessNumber) : t('number.pendingTitle')}
          onPress={() => router.push('/settings/number')}
        />
      </View>
      <MenuGroup title={t('more.work')}>
        <MenuItem icon="chart" label={t('more.weeklySummary')} onPress={() => router.push('/weekly-summary')} />
        <MenuItem icon="quoteOutline" label={t('more.quotes')} onPress={() => router.push('/quotes')} />
      </MenuGroup>
      <MenuGroup title={t('more.messages')}>
        <MenuItem icon="template" label={t('more.templates')} onPress={() => router.push('/templates')} />
        <MenuItem
          icon="schedule"
          label={t('more.scheduledMessages')}
          onPress={() => router.push('/scheduled-messages')}
        />
      </MenuGroup>
      <MenuGroup title={t('groups.account')}>
        <MenuItem icon="settings" label={t('title')} onPress={() => router.push('/settings')} />
        <MenuItem icon="subscription" label={t('subscription:title')} onPress={() => router.push('/subscription')} />
      </MenuGroup>
    </Screen>
  );
});
