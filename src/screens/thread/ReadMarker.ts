import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { Row } from '../../api/types';
import { getUnreadCount } from '../../domain/clients';
import { useOutbox } from '../../state/useOutbox';

/**
 * Marks the thread as read while it is on screen. What arrives with the phone locked stays unread until then.
 * It is a component of its own, because `useFocusEffect` renders its caller a second time after mounting.
 */
export function ReadMarker({ client }: { client: Row<'clients'> }): null {
  const outbox = useOutbox();
  const { id, incomingCount } = client;
  const hasUnread = getUnreadCount(client) > 0;

  useFocusEffect(
    useCallback(() => {
      if (!hasUnread) return;
      const markAsRead = () => {
        if (AppState.currentState !== 'background') outbox.update('clients', id, { readCount: incomingCount });
      };
      markAsRead();
      const subscription = AppState.addEventListener('change', markAsRead);
      return () => subscription.remove();
    }, [outbox, id, incomingCount, hasUnread]),
  );

  return null;
}
