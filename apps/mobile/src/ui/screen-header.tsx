import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { navigateBack } from './navigation';
import { Text } from './text';
import { SIZES, SPACING } from './theme';

type ScreenHeaderProps = {
  /** A title, or a control in its position. */
  title?: ReactNode;
  /** `close` suits a screen that slides up from the bottom. */
  exit?: 'back' | 'close';
  onExit?: () => void;
  action?: ReactNode;
};

type TabHeaderProps = { title: ReactNode; action?: ReactNode };

// A title shares its line with buttons, so a larger one would be truncated.
const MAX_TITLE_SCALE = 1.25;

const EXIT_BUTTONS = { back: { icon: ChevronLeft, label: 'Back' }, close: { icon: X, label: 'Close' } };

export function ScreenHeader({ title, exit = 'back', onExit = navigateBack, action }: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="small" style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exit]} onPress={onExit} />
      <Column isFlexible align="center">
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      <Column style={styles.action}>{action}</Column>
    </Row>
  );
}

/** The large title of a tab's root screen. */
export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <Row gap="small" justify="space-between" style={[styles.header, styles.tabHeader]}>
      {typeof title === 'string' ? (
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
      ) : (
        title
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + SPACING.small + SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
  tabHeader: { paddingLeft: SPACING.margin + SPACING.tight },
  action: { minWidth: SIZES.touchTarget },
});
