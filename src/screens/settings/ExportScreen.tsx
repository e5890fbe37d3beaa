import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '../../i18n';
import { useServices } from '../../services/context';
import { useIsOnline } from '../../state/hooks';
import { useCommand } from '../../state/useCommand';
import { Icon, MenuGroup, MenuItem, Screen, showToast, Spinner, useToday, type IconName } from '../../ui';

export function ExportScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const isOnline = useIsOnline();
  return (
    <Screen scroll padded={false} title={t('export.title')}>
      <MenuGroup footer={isOnline ? t('export.help') : t('common:needsConnection')}>
        <ExportItem collection="clients" icon="clients" disabled={!isOnline} />
        <ExportItem collection="appointments" icon="calendar" disabled={!isOnline} />
        <ExportItem collection="quotes" icon="quoteOutline" disabled={!isOnline} />
      </MenuGroup>
    </Screen>
  );
}

type ExportItemProps = { collection: 'clients' | 'appointments' | 'quotes'; icon: IconName; disabled: boolean };

function ExportItem({ collection, icon, disabled }: ExportItemProps) {
  const { t } = useTranslation('settings');
  const today = useToday();
  const { fileSharing } = useServices();
  // A command waits for the outbox, so the file includes the changes that were made offline.
  const download = useCommand((api) =>
    // Decoding the body as text would drop the byte order mark that Excel needs.
    api.GET('/exports/{collection}', { params: { path: { collection } }, parseAs: 'arrayBuffer' }),
  );

  async function shareExport(): Promise<void> {
    const result = await download.run();
    if (!result.ok) return showToast({ message: translateErrorCode(result.error.code), tone: 'error' });
    if (!result.data) return;
    await fileSharing
      .shareCsv(`oriste-${collection}-${today}.csv`, result.data)
      .catch(() => showToast({ message: t('export.shareFailed'), tone: 'error' }));
  }

  return (
    <MenuItem
      icon={icon}
      label={t(`export.${collection}`)}
      description={t(`export.${collection}Help`)}
      disabled={disabled || download.isRunning}
      trailing={download.isRunning ? <Spinner /> : <Icon name="share" color="accent" />}
      onPress={shareExport}
    />
  );
}
