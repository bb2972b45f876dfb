import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { IconButton } from '../../controls/IconButton';
import { useRootNavigation } from '../../navigation/routes';

export function AboutLayout({ title, children }: PropsWithChildren<{ title: string }>) {
  const navigation = useRootNavigation();
  const backButton = (
    <IconButton icon={ChevronLeft} iconSize={26} label="Back" onPress={navigation.goBack} />
  );

  return (
    <Screen title={title} leading={backButton}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
