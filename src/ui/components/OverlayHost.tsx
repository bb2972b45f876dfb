import { createContext, useReducer, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export const AddOverlayCountContext = createContext<((deltaCount: number) => void) | null>(null);

/**
 * Draws the sheets, dialogs and menus of its descendants. Their content receives the contexts above
 * the nearest host, so a screen that provides a context puts a host of its own inside the provider.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, addOverlayCount] = useReducer(
    (count: number, deltaCount: number) => count + deltaCount,
    0,
  );
  const isCovered = overlayCount > 0;

  return (
    <AddOverlayCountContext value={addOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </AddOverlayCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
