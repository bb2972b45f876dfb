import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useFocusedInputScroll } from '../keyboard/useFocusedInputScroll';

/** The scrolling column of cards in a `Screen`. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ children }: PropsWithChildren) {
  const { scrollViewRef, contentRef, handleViewportLayout } = useFocusedInputScroll();
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 16, padding: 16, paddingTop: 0 } });
