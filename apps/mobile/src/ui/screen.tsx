import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors, usePaletteName } from './theme';
import { useScrollOverflow } from './use-scroll-overflow';

type ScreenProps = {
  header?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
};

// Space below a focused input for its error or suggestions.
const FOCUSED_INPUT_CLEARANCE = 72;

// The "+" button rises above the tab bar.
const END_OF_CONTENT_PADDING = 32;

/** The background, status bar and top safe area. Use it directly for a screen that has its own list or none. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const paletteName = usePaletteName();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { backgroundColor: colors.background, paddingTop: top }]}>
      {isFocused && <StatusBar style={paletteName === 'light' ? 'dark' : 'light'} />}
      {children}
    </View>
  );
}

/** Returns the padding that keeps a bottom control clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.tight, SPACING.margin);
}

/** Marks the edge at which content scrolls out of view. It takes no space. */
function ScrollEdge(): ReactNode {
  return <View style={[styles.scrollEdge, { backgroundColor: useColors().border }]} />;
}

/** A scrolling screen. The keyboard covers neither the focused input nor the footer. */
export function Screen({ header, footer, refreshControl, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasContentAbove, hasContentBelow, scrollViewProps } = useScrollOverflow();
  const hasFooter = Boolean(footer);
  return (
    <ScreenFrame>
      {header}
      {hasContentAbove && <ScrollEdge />}
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.content,
          !hasFooter && { paddingBottom: bottomPadding + END_OF_CONTENT_PADDING },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: bottomPadding - SPACING.gap }}
          style={{ backgroundColor: colors.background, paddingBottom: bottomPadding }}
        >
          {hasContentBelow && <ScrollEdge />}
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.margin },
  scrollEdge: { zIndex: 1, height: 1, marginBottom: -1 },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.margin, paddingTop: SPACING.gap },
});
