import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Row as StoredRow, Schemas } from '../../../api/types';
import { translateErrorCode } from '../../../i18n';
import { useQuery } from '../../../state/useQuery';
import { ErrorState, Row, Sheet, SkeletonList, spacing, Text, Touchable, useFormat } from '../../../ui';
import { PlaybackContext, usePlaybackController, usePlayRecording } from './PlaybackProvider';
import { RecordingPlayer } from './RecordingPlayer';

type Call = StoredRow<'calls'>;

export function TranscriptSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { t } = useTranslation('thread');
  const controller = usePlaybackController();
  const playRecording = usePlayRecording(call.id);
  // The sheet renders in a portal at the root, outside the thread's provider.
  const player = (
    <PlaybackContext value={controller}>
      <RecordingPlayer call={call} />
    </PlaybackContext>
  );
  return (
    <Sheet visible scroll={false} title={t('transcript.title')} footer={player} onClose={onClose}>
      <Transcript callId={call.id} onPlay={playRecording} />
    </Sheet>
  );
}

function Transcript({ callId, onPlay }: { callId: string; onPlay: (positionSec: number) => void }) {
  const { t } = useTranslation('thread');
  const { data, error, refetch } = useQuery(`transcript/${callId}`, (api) =>
    api.GET('/calls/{id}/transcript', { params: { path: { id: callId } } }),
  );

  if (error) return <ErrorState message={translateErrorCode(error.code)} onRetry={refetch} />;
  if (!data) return <SkeletonList rowCount={5} />;
  return (
    <FlashList
      data={data.lines}
      renderItem={({ item }) => <TranscriptLine line={item} onPress={() => onPlay(item.startSec)} />}
      ListHeaderComponent={
        <Text variant="caption" color="onSurfaceVariant" style={styles.line}>
          {t('transcript.disclaimer')}
        </Text>
      }
    />
  );
}

function TranscriptLine({ line, onPress }: { line: Schemas['TranscriptLine']; onPress: () => void }) {
  const { t } = useTranslation('thread');
  const format = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <Row>
        <Text variant="captionStrong" color={line.speaker === 'client' ? 'accent' : 'onSurfaceVariant'}>
          {t(`transcript.${line.speaker}`)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" tabular>
          {format.clock(line.startSec)}
        </Text>
      </Row>
      <Text>{line.text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ line: { gap: 2, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg } });
