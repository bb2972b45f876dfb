import { StyleSheet, View } from 'react-native';
import type { ActionItem } from '../components/types';
import { MenuItems } from './MenuItems';
import { Sheet } from './Sheet';
import { useOverlay } from './useOverlay';

interface ActionSheetProps {
  title: string;
  /** An item's `onPress` runs after `onClose`. */
  items: readonly ActionItem[];
  onClose: () => void;
}

export function ActionSheet({ title, items, onClose }: ActionSheetProps) {
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={title}>
      <View style={styles.items}>
        <MenuItems items={items} overlay={overlay} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ items: { marginHorizontal: -20, marginTop: -8 } });
