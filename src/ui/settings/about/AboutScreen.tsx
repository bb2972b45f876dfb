import { Image, StyleSheet, View } from 'react-native';
import appConfig from '../../../../app.json';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { RowButton } from '../../controls/RowButton';
import type { RootScreenProps } from '../../navigation/routes';
import { radii } from '../../theme/metrics';
import { AboutLayout } from './AboutLayout';
import { LICENSE_IDS, LICENSES } from './licenses';

const PRIVACY_STATEMENT =
  "The app works offline, with no account, ads or tracking, and collects no data. It uses the microphone only for recording and calibration. Your projects stay on this phone, and in the phone's own backups, unless you share them.";

const OPEN_SOURCE_STATEMENT =
  'Imported audio is decoded with FFmpeg, under the GNU LGPL 2.1 or later. It is linked dynamically, and its source code is at ffmpeg.org. The typeface is Inter, under the SIL Open Font License. Each license below lists the software that it covers.';

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  return (
    <AboutLayout title="About">
      <Card>
        <View style={styles.identity}>
          <Image source={require('../../../../assets/icon.png')} style={styles.icon} />
          <View style={styles.names}>
            <Text variant="rowTitle">Audio Grid Sequencer</Text>
            <Text color="textMuted">Version {appConfig.expo.version}</Text>
          </View>
        </View>
      </Card>
      <Card label="Privacy">
        <Text style={styles.paragraph}>{PRIVACY_STATEMENT}</Text>
      </Card>
      <Card label="Open-source notices">
        <Text style={styles.paragraph}>{OPEN_SOURCE_STATEMENT}</Text>
        {LICENSE_IDS.map((licenseId) => (
          <RowButton
            key={licenseId}
            variant="navigation"
            label={LICENSES[licenseId].title}
            onPress={() => navigation.navigate('License', { licenseId })}
          />
        ))}
      </Card>
    </AboutLayout>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 16 },
  icon: { width: 60, height: 60, borderRadius: radii.control },
  names: { flex: 1 },
  paragraph: { paddingVertical: 14 },
});
