import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveCall } from '../../state/calls/activeCallSlice';
import { createStyles, Icon, spacing, Text, TOUCH_TARGET, Touchable } from '../../ui';
import { ElapsedTime, useCallStatusLabel } from './CallStatus';

/** Shown above every other screen while a call is in progress. */
export function CallBar({ call, onPress }: { call: ActiveCall; onPress: () => void }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const statusLabel = useCallStatusLabel(call);
  const isTimed = call.phase === 'connected' && !call.isHeld;
  return (
    // The negative margin puts the status bar padding of the screen below behind the bar.
    <View style={[styles.bar, call.phase === 'ended' && styles.failedBar, { paddingTop: top, marginBottom: -top }]}>
      <Touchable onPress={onPress} style={styles.content}>
        <View role="img" aria-label={t('controls.returnToCall')}>
          <Icon name={call.isMuted ? 'mute' : 'call'} size={18} color="onPrimary" />
        </View>
        <Text variant="bodyStrong" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {call.displayName}
        </Text>
        {isTimed && call.connectedAt ? (
          <ElapsedTime since={call.connectedAt} />
        ) : (
          <Text color="onPrimary" maxFontSizeMultiplier={1.3}>
            {statusLabel}
          </Text>
        )}
        <Icon name="next" size={18} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { zIndex: 1, backgroundColor: colors.callAccept },
  failedBar: { backgroundColor: colors.callDecline },
  content: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
}));
