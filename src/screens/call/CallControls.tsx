import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import { callDismissed, type ActiveCall } from '../../state/calls/activeCallSlice';
import { useAppDispatch } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { Column, Row } from '../../ui';
import { CallButton } from './CallButton';
import { useStartCall } from './useStartCall';

export function IncomingControls() {
  const { t } = useTranslation('calls');
  const { callController } = useRuntime();
  return (
    <Row align="flex-start">
      <CallButton icon="hangUp" color="callDecline" label={t('controls.decline')} onPress={callController.hangUp} />
      <CallButton icon="call" color="callAccept" label={t('controls.answer')} onPress={callController.answerCall} />
    </Row>
  );
}

interface ActiveControlsProps {
  call: ActiveCall;
  isKeypadOpen: boolean;
  onKeypadToggle: () => void;
}

export function ActiveControls({ call, isKeypadOpen, onKeypadToggle }: ActiveControlsProps) {
  const { t } = useTranslation('calls');
  const { callController } = useRuntime();
  const muteButton = (
    <CallButton
      icon="mute"
      label={t('controls.mute')}
      checked={call.isMuted}
      isLabelHidden={isKeypadOpen}
      onPress={() => callController.setMuted(!call.isMuted)}
    />
  );
  const hangUpButton = (
    <CallButton
      icon="hangUp"
      color="callDecline"
      label={t('controls.hangUp')}
      isLabelHidden
      onPress={callController.hangUp}
    />
  );

  if (isKeypadOpen) {
    return (
      <Row>
        {muteButton}
        {hangUpButton}
        <CallButton icon="expand" label={t('controls.hideKeypad')} isLabelHidden onPress={onKeypadToggle} />
      </Row>
    );
  }
  return (
    <Column gap="xl">
      <Row align="flex-start">
        {muteButton}
        {call.isHeld ? (
          <CallButton icon="play" color="callAccept" label={t('controls.resume')} onPress={callController.resumeCall} />
        ) : (
          <CallButton
            icon="keypad"
            label={t('controls.keypad')}
            disabled={call.phase !== 'connected'}
            onPress={onKeypadToggle}
          />
        )}
        <CallButton
          icon="speaker"
          label={t('controls.speaker')}
          checked={call.isSpeakerOn}
          onPress={() => callController.setSpeaker(!call.isSpeakerOn)}
        />
      </Row>
      <Row>{hangUpButton}</Row>
    </Column>
  );
}

export function FailureControls({ call: { direction, outcome, phoneNumber } }: { call: ActiveCall }) {
  const { t } = useTranslation(['calls', 'common']);
  const { permissions } = useServices();
  const dispatch = useAppDispatch();
  const startCall = useStartCall();
  const isMicrophoneDenied = outcome === 'microphoneDenied';
  const canCallAgain = phoneNumber !== '' && outcome !== 'refused' && !isMicrophoneDenied;
  return (
    <Row align="flex-start">
      <CallButton icon="close" label={t('common:close')} onPress={() => dispatch(callDismissed())} />
      {isMicrophoneDenied && (
        <CallButton icon="settings" label={t('common:openSettings')} onPress={permissions.openSettings} />
      )}
      {canCallAgain && (
        <CallButton
          icon="call"
          color="callAccept"
          label={t(direction === 'in' ? 'controls.callBack' : 'controls.callAgain')}
          onPress={() => startCall({ phoneNumber })}
        />
      )}
    </Row>
  );
}
