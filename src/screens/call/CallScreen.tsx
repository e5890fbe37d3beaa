import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { translateErrorCode } from '../../i18n';
import { isCallFailure, selectActiveCall, type ActiveCall } from '../../state/calls/activeCallSlice';
import { useAppSelector } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { createStyles, goBack, IconButton, spacing, Text, useColors } from '../../ui';
import { ActiveControls, FailureControls, IncomingControls } from './CallControls';
import { CallerContext } from './CallerContext';
import { CallerIdentity } from './CallerIdentity';
import { Keypad } from './Keypad';

const TALL_WINDOW_HEIGHT = 720;

/** Returns the thread that follows the call, or null if the user did not take part in it. */
function getThreadPath(call: ActiveCall | null): string | null {
  const hasTakenPart = call?.direction === 'out' ? call.outcome !== 'refused' : !!call?.connectedAt;
  return call?.clientId && hasTakenPart ? `/thread/${call.clientId}` : null;
}

export function CallScreen() {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const call = useAppSelector(selectActiveCall);
  const isFinished = !call || call.isDismissed;
  const threadPath = isFinished ? getThreadPath(call) : null;

  useFocusEffect(
    useCallback(() => {
      if (!isFinished) return;
      if (threadPath && threadPath !== from) router.replace(threadPath);
      else goBack();
    }, [isFinished, threadPath, from]),
  );

  return call && <CallView key={call.id} call={call} />;
}

function CallView({ call }: { call: ActiveCall }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { callController } = useRuntime();
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const [sentTones, setSentTones] = useState('');
  const isKeypadOpen = isKeypadRequested && call.phase === 'connected' && !call.isHeld;
  const hasAvatar = !isKeypadOpen && (isTall || call.phase !== 'connected');
  const failure = call.outcome && isCallFailure(call.outcome) ? call.outcome : null;

  function sendTone(tone: string): void {
    callController.sendTone(tone);
    setSentTones((tones) => tones + tone);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <GradientBackground />
      <View style={styles.toolbar}>
        {call.phase !== 'ended' && (
          <IconButton icon="expand" color="onPrimary" label={t('controls.minimize')} onPress={goBack} />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <CallerIdentity call={call} avatarSize={hasAvatar ? (isTall ? 96 : 64) : 0} />
        {failure && (
          <Text role="alert" variant="bodyLarge" color="onPrimary" align="center">
            {call.refusalCode ? translateErrorCode(call.refusalCode, 'calls') : t(`failures.${failure}.help`)}
          </Text>
        )}
        {!failure && !isKeypadOpen && call.clientId && <CallerContext clientId={call.clientId} />}
      </ScrollView>
      <View style={[styles.controls, isTall && styles.tallControls]}>
        {isKeypadOpen && (
          <>
            <Text variant="largeTitle" color="onPrimary" align="center" numberOfLines={1} ellipsizeMode="head" tabular>
              {sentTones || ' '}
            </Text>
            <Keypad variant="call" onKeyPress={sendTone} />
          </>
        )}
        {call.phase === 'incoming' && <IncomingControls />}
        {call.phase !== 'incoming' && call.phase !== 'ended' && (
          <ActiveControls
            call={call}
            isKeypadOpen={isKeypadOpen}
            onKeypadToggle={() => setIsKeypadRequested(!isKeypadOpen)}
          />
        )}
        {failure && <FailureControls call={call} />}
      </View>
    </View>
  );
}

function GradientBackground() {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="callGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.callGradientStart} />
            <Stop offset="1" stopColor={colors.callGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#callGradient)" />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.callGradientEnd },
  toolbar: { height: 52, justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  controls: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  tallControls: { paddingBottom: spacing.xl + spacing.lg },
}));
