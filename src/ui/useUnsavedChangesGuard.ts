import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from './dialogs';
import { goBack } from './Header';
import { useUnsavedInput } from './useUnsavedInput';

/** Asks before a screen with unsaved changes is removed. The returned function leaves without asking. */
export function useUnsavedChangesGuard(isDirty: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const [isLeaving, setIsLeaving] = useState(false);
  const hasUnsavedChanges = isDirty && !isLeaving;
  useUnsavedInput(hasUnsavedChanges);

  const disablePrevention = usePreventRemove(hasUnsavedChanges, async ({ repeat }) => {
    const shouldDiscard = await confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      destructive: true,
    });
    if (!shouldDiscard) return;
    setIsLeaving(true);
    repeat();
  });

  return (navigate = goBack) => {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
