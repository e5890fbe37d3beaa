import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';
import { usePermission } from '../common/usePermission';

export function PermissionBanner({ name }: { name: 'microphone' | 'notifications' }) {
  const { t } = useTranslation('settings');
  const { status, request, openSettings } = usePermission(name);
  if (status !== 'denied' && status !== 'undetermined') return null;
  return (
    <Banner
      icon={name}
      message={t(`permissions.${name}`)}
      action={{ label: t('permissions.turnOn'), onPress: status === 'denied' ? openSettings : request }}
    />
  );
}
