import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { translateErrorCode } from '../../i18n';
import { useCommand } from '../../state/useCommand';
import { useQuery } from '../../state/useQuery';
import {
  Avatar,
  ErrorState,
  IconButton,
  ListRow,
  MenuGroup,
  Screen,
  showToast,
  SkeletonList,
  useDialogs,
  useFormat,
} from '../../ui';

export function DevicesScreen() {
  const { t } = useTranslation('settings');
  const { data: devices, error, refetch } = useQuery('devices', (api) => api.GET('/devices'));
  return (
    <Screen scroll padded={false} title={t('devices.title')} onRefresh={refetch}>
      {devices && (
        <MenuGroup footer={t('devices.help')}>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} onSignedOut={refetch} />
          ))}
        </MenuGroup>
      )}
      {!devices &&
        (error ? (
          <ErrorState message={translateErrorCode(error.code)} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={2} />
        ))}
    </Screen>
  );
}

function DeviceRow({ device, onSignedOut }: { device: Schemas['Device']; onSignedOut: () => void }) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { confirm } = useDialogs();
  const revokeDevice = useCommand((api) => api.DELETE('/devices/{id}', { params: { path: { id: device.id } } }));
  const name = device.name || t('devices.unnamed');

  async function signOutDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('signOut'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await revokeDevice.run();
    showToast(
      result.ok
        ? { message: t('devices.signedOut'), tone: 'success' }
        : { message: translateErrorCode(result.error.code), tone: 'error' },
    );
    onSignedOut();
  }

  return (
    <ListRow
      leading={<Avatar icon="device" />}
      title={name}
      subtitle={
        device.isCurrent ? t('devices.current') : t('devices.lastSeen', { time: format.timeAgo(device.lastSeenAt) })
      }
      subtitleColor={device.isCurrent ? 'success' : undefined}
      trailing={
        !device.isCurrent && (
          <IconButton
            icon="signOut"
            variant="tonal"
            tone="error"
            label={t('devices.signOutDevice', { name })}
            loading={revokeDevice.isRunning}
            onPress={signOutDevice}
          />
        )
      }
    />
  );
}
