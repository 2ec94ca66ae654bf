import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, playSelectionHaptic, RADII, Row, SPACING, Text, useColors } from '../../ui';

type StepperProps = {
  label: string;
  /** Completes the button names "Previous …" and "Next …". */
  unitName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
};

export function Stepper({ label, unitName, hasPrevious, hasNext, onStep }: StepperProps): ReactNode {
  const colors = useColors();

  function handleStep(direction: -1 | 1): void {
    playSelectionHaptic();
    onStep(direction);
  }

  return (
    <Row style={[styles.stepper, { backgroundColor: colors.surface }]}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unitName}`}
        isDisabled={!hasPrevious}
        onPress={() => handleStep(-1)}
      />
      <Text
        aria-live="polite"
        variant="label"
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton icon={ChevronRight} label={`Next ${unitName}`} isDisabled={!hasNext} onPress={() => handleStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1, borderRadius: RADII.pill },
  // The label overlaps the empty edges of both buttons, which keeps the control narrow beside a title.
  label: { zIndex: 1, marginHorizontal: -SPACING.small, pointerEvents: 'none' },
});
