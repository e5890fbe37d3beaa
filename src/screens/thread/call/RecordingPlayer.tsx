import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Row as StoredRow } from '../../../api/types';
import { IconButton, Row, Spinner, Text, TOUCH_TARGET, Touchable, useFormat } from '../../../ui';
import { usePlaybackController, usePlayRecording } from './PlaybackProvider';
import { Waveform } from './Waveform';

export function RecordingPlayer({ call }: { call: StoredRow<'calls'> }) {
  const { t } = useTranslation('thread');
  const format = useFormat();
  const controller = usePlaybackController();
  const playRecording = usePlayRecording(call.id);
  const { phase, positionSec } = useSyncExternalStore(controller.subscribe, () => controller.getStatus(call.id));
  const rateLabel = `${format.number(useSyncExternalStore(controller.subscribe, controller.getRate))}×`;
  const isPlaying = phase === 'playing' || phase === 'loading';

  return (
    <>
      <Row>
        <IconButton
          variant="primary"
          size={40}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={isPlaying ? controller.pause : playRecording}
        />
        <Waveform
          levels={call.waveform}
          positionSec={positionSec}
          durationSec={call.durationSec}
          onSeek={playRecording}
        />
        <Touchable label={t('player.speed', { rate: rateLabel })} onPress={controller.cycleRate} style={styles.rate}>
          <Text variant="captionStrong" color="onSurfaceVariant" tabular>
            {rateLabel}
          </Text>
          {phase === 'loading' ? (
            <Spinner />
          ) : (
            positionSec > 0 && (
              <Text variant="small" color="accent" tabular>
                {format.clock(positionSec)}
              </Text>
            )
          )}
        </Touchable>
      </Row>
      {phase === 'failed' && (
        <Text role="alert" variant="caption" color="error">
          {t('player.failed')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rate: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
