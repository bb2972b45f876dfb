import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { AboutLayout } from './AboutLayout';
import { LICENSES, listLicenseParagraphs } from './licenses';
import { NOTICES } from './notices';

export function LicenseScreen({ route }: RootScreenProps<'License'>) {
  const { licenseId } = route.params;
  const notices = NOTICES.filter((notice) => notice.licenseId === licenseId);

  return (
    <AboutLayout title={LICENSES[licenseId].title}>
      <Card>
        {notices.map(({ name, copyright }) => (
          <Row key={name} title={name} subtitle={copyright} />
        ))}
      </Card>
      {listLicenseParagraphs(licenseId).map((paragraph, paragraphIndex) => (
        <Text key={paragraphIndex} variant="caption" color="textMuted" style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </AboutLayout>
  );
}

const styles = StyleSheet.create({ paragraph: { marginHorizontal: 4 } });
