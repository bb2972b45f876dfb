import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, type Text } from 'react-native';
import { useAccessibilityFocus } from '../accessibility/useAccessibilityFocus';
import { Fade } from '../components/Fade';
import { Screen } from '../components/Screen';
import { StatusView } from '../components/StatusView';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { useEngine } from '../hooks/useEngine';
import { runAction } from '../messages/runAction';
import { Overlay } from '../overlays/Overlay';
import { useOverlay } from '../overlays/useOverlay';

const TITLE = 'Recording needs\nthe microphone';

const UNDETERMINED_STATUS = {
  icon: Mic,
  tone: 'accent',
  message: 'Allow it when your phone asks. Your recordings stay on this phone.',
} as const;

const DENIED_STATUS = {
  icon: MicOff,
  tone: 'error',
  message:
    "Turn it on in your phone's settings. Your recordings stay on this phone. You can still import and play audio.",
} as const;

interface PermissionScreenProps {
  isInitiallyDenied: boolean;
  /** Called after `onClose`. */
  onResult: (isGranted: boolean) => void;
  onClose: () => void;
}

export function PermissionScreen({ isInitiallyDenied, onResult, onClose }: PermissionScreenProps) {
  const { appLifecycle, audioSession } = useEngine().services;
  const overlay = useOverlay(onClose);
  const titleRef = useAccessibilityFocus<Text>();
  const [isDenied, setIsDenied] = useState(isInitiallyDenied);

  const grantAccess = () => overlay.closeAndRun(() => onResult(true));
  const declineAccess = () => overlay.closeAndRun(() => onResult(false));

  async function requestPermission() {
    if ((await audioSession.requestMicrophonePermission()) === 'granted') grantAccess();
    else setIsDenied(true);
  }

  // This never resets `isDenied`, because Android reports a permanent denial as undetermined.
  const checkPermission = useEffectEvent(async () => {
    if ((await audioSession.getMicrophonePermission()) === 'granted') grantAccess();
  });

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') runAction(() => checkPermission());
      }),
    [appLifecycle],
  );

  const actions = (
    <>
      {isDenied ? (
        <Button label="Open settings" onPress={() => runAction(audioSession.openSystemSettings)} />
      ) : (
        <Button label="Allow microphone" onPress={() => runAction(requestPermission)} />
      )}
      <Button variant="plain" label="Not now" onPress={declineAccess} />
    </>
  );

  return (
    <Overlay label="Microphone permission" isClosing={overlay.isClosing} onDismiss={declineAccess}>
      <Fade isVisible={!overlay.isClosing} style={StyleSheet.absoluteFill}>
        <Screen leading={<IconButton icon={X} label="Close" onPress={declineAccess} />}>
          <StatusView
            {...(isDenied ? DENIED_STATUS : UNDETERMINED_STATUS)}
            title={TITLE}
            titleRef={titleRef}
            actions={actions}
          />
        </Screen>
      </Fade>
    </Overlay>
  );
}
