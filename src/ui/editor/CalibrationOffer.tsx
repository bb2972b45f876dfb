import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { canOfferCalibration, isOverdub } from '../../domain/calibrationOffer';
import type { OutputRoute } from '../../domain/types';
import { Text } from '../components/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { useEngine } from '../hooks/useEngine';
import { runAction } from '../messages/runAction';
import { useRootNavigation } from '../navigation/routes';
import { useOutputRoute } from '../settings/useOutputRoute';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { ACTION_BAR_INSET, ActionBar } from './actions/ActionBar';
import { useHasActionBar } from './actions/useHasActionBar';
import { useEditorSession, useEditorState } from './session/useEditorSession';
import { useTakeStart } from './session/useTakeStart';

const MESSAGE_BY_ROUTE: Record<OutputRoute, string> = {
  speaker: 'Layers may sound late on the speaker',
  wired: 'Layers may sound late on headphones',
  bluetooth: 'Layers may sound late on Bluetooth',
};

/** Offers calibration before the first overdub on each unmeasured output route. */
export function CalibrationOffer() {
  const isOverdubNext = useEditorState((state) => isOverdub(state.document, state.armedTrackId));
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const hasActionBar = useHasActionBar();
  return isOverdubNext && !isTakeActive && !hasActionBar && <CurrentRouteOffer />;
}

/** Polls the route only while it is mounted. */
function CurrentRouteOffer() {
  const route = useOutputRoute();
  const settings = useStore(useEngine().settings.store);
  return route && canOfferCalibration(settings, route) && <OfferBanner route={route} />;
}

function OfferBanner({ route }: { route: OutputRoute }) {
  const navigation = useRootNavigation();
  const { settings } = useEngine();
  const { transport } = useEditorSession();

  function dismissOffer() {
    const { calibrationOfferedRoutes } = settings.store.getState();
    settings.updateSettings({ calibrationOfferedRoutes: [...calibrationOfferedRoutes, route] });
  }

  async function openCalibration() {
    await transport.stopTransport();
    navigation.navigate('Calibration');
    dismissOffer();
  }

  useTakeStart(() => runAction(dismissOffer));

  return (
    <View style={styles.container}>
      <ActionBar>
        <Text
          variant="caption"
          weight="medium"
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.message}
        >
          {MESSAGE_BY_ROUTE[route]}
        </Text>
        <Touchable onPress={() => runAction(openCalibration)} style={styles.action}>
          <Text weight="bold" color="accentText">
            Calibrate
          </Text>
        </Touchable>
        <IconButton
          icon={X}
          label="Skip calibration"
          color="textMuted"
          iconSize={18}
          onPress={() => runAction(dismissOffer)}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes its height from the grid, because it would otherwise stay over + Track.
  container: { height: ACTION_BAR_INSET + 6 },
  message: { flex: 1, paddingLeft: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: 8 },
});
