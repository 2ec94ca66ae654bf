import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING, useColors } from './theme';

/** A message that the user has sent in a thread. */
export function UserBubble({ text }: { text: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: SPACING.margin,
    paddingVertical: 10,
    borderRadius: 22,
    borderBottomRightRadius: 6,
  },
});
