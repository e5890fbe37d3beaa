import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../services/context';
import { selectIsInCall } from '../../../state/calls/activeCallSlice';
import { useAppSelector, useIsOnline, useMediaSource } from '../../../state/hooks';
import { showToast } from '../../../ui';
import { createPlaybackController, type PlaybackController } from './playbackController';

export const PlaybackContext = createContext<PlaybackController | null>(null);

/** Stops the audio when the thread leaves the screen or a call begins. */
export function PlaybackProvider({ children }: { children: ReactNode }) {
  const { audioPlayer } = useServices();
  const [controller] = useState(() => createPlaybackController(audioPlayer));
  const isInCall = useAppSelector(selectIsInCall);

  useFocusEffect(useCallback(() => controller.stop, [controller]));
  useEffect(() => {
    if (isInCall) controller.stop();
  }, [controller, isInCall]);

  return <PlaybackContext value={controller}>{children}</PlaybackContext>;
}

export function usePlaybackController(): PlaybackController {
  const controller = use(PlaybackContext);
  if (!controller) throw new Error('usePlaybackController requires a PlaybackProvider');
  return controller;
}

/** Returns a function that plays the call's recording, or tells the user why it cannot play now. */
export function usePlayRecording(callId: string): (positionSec?: number) => void {
  const { t } = useTranslation(['thread', 'common']);
  const controller = usePlaybackController();
  const source = useMediaSource(`/calls/${callId}/recording`);
  const isOnline = useIsOnline();
  const isInCall = useAppSelector(selectIsInCall);

  return (positionSec) => {
    if (isInCall) showToast({ message: t('player.duringCall') });
    else if (!isOnline) showToast({ message: t('common:needsConnection') });
    else void controller.play(callId, source, positionSec);
  };
}
