import { useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { getAccessibilityHiddenProps } from '../accessibility/accessibilityProps';
import { createRequiredContext } from '../hooks/createRequiredContext';

interface OverlayStack {
  /** The newest is last. */
  overlayIds: string[];
  setOverlayIds: (updateIds: (ids: string[]) => string[]) => void;
}

export const [OverlayStackProvider, useOverlayStack] =
  createRequiredContext<OverlayStack>('OverlayHost');

/**
 * Draws the sheets, dialogs and menus of its descendants. Their content receives the contexts above
 * the nearest host, so a screen that provides a context puts a host of its own inside the provider.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);

  return (
    <OverlayStackProvider value={stack}>
      <Portal.Host>
        <View
          collapsable={false}
          {...getAccessibilityHiddenProps(overlayIds.length > 0)}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayStackProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
