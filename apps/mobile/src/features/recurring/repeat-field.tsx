import type { Frequency } from '@expense-tracker/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, IconButton, SPACING, useSheet } from '../../ui';
import type { ResponsiveFieldProps } from '../transaction-form/transaction-form';
import { FREQUENCY_LABELS } from './frequency-labels';
import { FrequencySheet } from './frequency-sheet';

type RepeatFieldProps = ResponsiveFieldProps & {
  frequency: Frequency | null;
  onChange: (frequency: Frequency | null) => void;
};

/** The control beside the entry form's date that makes a new transaction recur. */
export function RepeatField({ form, isCompact, frequency, onChange }: RepeatFieldProps): ReactNode {
  const date = useWatch({ control: form.control, name: 'date' });
  const { openSheet, control } = useSheet();
  const accessibilityLabel = `Repeat: ${frequency ? FREQUENCY_LABELS[frequency] : 'Never'}`;
  return (
    <View style={!isCompact && styles.regularField}>
      {isCompact ? (
        <IconButton icon={Repeat} label={accessibilityLabel} isActive={frequency !== null} onPress={openSheet} />
      ) : (
        <Chip
          label={frequency ? FREQUENCY_LABELS[frequency] : 'Repeat'}
          accessibilityLabel={accessibilityLabel}
          variant={frequency ? 'selected' : 'muted'}
          leading={<Icon icon={Repeat} color={frequency ? 'background' : 'textSecondary'} size={16} />}
          onPress={openSheet}
        />
      )}
      <FrequencySheet {...control} date={date} selected={frequency} onSelect={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ regularField: { paddingRight: SPACING.gap } });
