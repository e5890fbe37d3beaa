import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { IconButton, Sheet, SheetTiles } from '../../ui';
import { RequestSheet } from '../requests/RequestSheet';

type AttachMenuProps = { clientId: string; onOpen: () => void };

/** The composer's "+" button and the sheets that it opens. */
export function AttachMenu({ clientId, onOpen }: AttachMenuProps) {
  const { t } = useTranslation('messaging');
  const [openSheet, setOpenSheet] = useState<'menu' | Row<'requests'>['kind'] | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openMenu() {
    onOpen();
    setOpenSheet('menu');
  }

  function openRoute(href: Href) {
    closeSheet();
    router.push(href);
  }

  return (
    <>
      <IconButton variant="tonal" icon="attach" label={t('composer.attach')} onPress={openMenu} />
      <Sheet
        visible={openSheet === 'menu'}
        // The menu also reports its dismissal after a request sheet has taken its place.
        onClose={() => setOpenSheet((sheet) => (sheet === 'menu' ? null : sheet))}
        title={t('attach.title')}
      >
        <SheetTiles
          tiles={[
            {
              icon: 'calendar',
              label: t('attach.appointment'),
              onPress: () => openRoute({ pathname: '/appointment/new', params: { clientId } }),
            },
            {
              icon: 'quoteOutline',
              label: t('attach.quote'),
              onPress: () => openRoute({ pathname: '/quote/new', params: { clientId } }),
            },
            { icon: 'cameraOutline', label: t('attach.photoRequest'), onPress: () => setOpenSheet('photo') },
            { icon: 'details', label: t('attach.detailsRequest'), onPress: () => setOpenSheet('details') },
            {
              icon: 'schedule',
              label: t('attach.schedule'),
              onPress: () => openRoute({ pathname: '/scheduled-message/new', params: { clientId } }),
            },
            {
              icon: 'note',
              label: t('attach.note'),
              onPress: () => openRoute({ pathname: '/note/new', params: { clientId } }),
            },
          ]}
        />
      </Sheet>
      {openSheet && openSheet !== 'menu' && <RequestSheet clientId={clientId} kind={openSheet} onClose={closeSheet} />}
    </>
  );
}
