import { Keyboard } from 'react-native';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { RowButton } from '../controls/RowButton';
import { useRootNavigation } from '../navigation/routes';
import { LatencyRow } from './LatencyRow';
import { MetronomeVolumeRow } from './MetronomeVolumeRow';
import { NewProjectsCard } from './NewProjectsCard';
import { StorageCard } from './StorageCard';

export function SettingsScreen() {
  const navigation = useRootNavigation();

  function openScreen(routeName: 'Calibration' | 'About') {
    // Blurs a field that is being edited, which saves it.
    Keyboard.dismiss();
    navigation.navigate(routeName);
  }

  return (
    <Screen title="Settings" hasBottomBar>
      <ScreenScrollView>
        <Card label="Recording">
          <LatencyRow />
          <RowButton label="Calibrate" onPress={() => openScreen('Calibration')} />
          <MetronomeVolumeRow />
        </Card>
        <NewProjectsCard />
        <StorageCard />
        <Card>
          <RowButton variant="navigation" label="About" onPress={() => openScreen('About')} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
