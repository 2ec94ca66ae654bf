import { getCurrency } from '@expense-tracker/domain';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Column,
  Icon,
  playSelectionHaptic,
  RADII,
  Row,
  SIZES,
  Text,
  Touchable,
  useColors,
  useFormatters,
} from '../../ui';
import type { ResponsiveFieldProps } from '../transaction-form/transaction-form';
import { applyKey, BACKSPACE_KEY } from './keypad-input';

const KEY_HEIGHT_TO_WINDOW_RATIO = 0.066;

export function Keypad({ form, isCompact }: ResponsiveFieldProps): ReactNode {
  const colors = useColors();
  const { decimalSeparator } = useFormatters();
  const { field } = useController({ control: form.control, name: 'amount' });
  const { minorDigits } = getCurrency(useWatch({ control: form.control, name: 'currency' }));
  const height = Math.max(SIZES.touchTarget, Math.round(useWindowDimensions().height * KEY_HEIGHT_TO_WINDOW_RATIO));
  const gap = isCompact ? 'tight' : 'small';
  const keyRows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [decimalSeparator, '0', BACKSPACE_KEY],
  ];
  const keyLabels: Record<string, string> = {
    [decimalSeparator]: 'Decimal separator',
    [BACKSPACE_KEY]: 'Delete last digit',
  };

  function pressKey(key: string): void {
    playSelectionHaptic();
    field.onChange(applyKey(form.getValues('amount'), key, { decimalSeparator, minorDigits }));
  }

  function renderKey(key: string): ReactNode {
    const isDisabled = key === decimalSeparator && minorDigits === 0;
    return (
      <Touchable
        key={key}
        aria-label={keyLabels[key] ?? key}
        disabled={isDisabled}
        onPress={() => pressKey(key)}
        onLongPress={key === BACKSPACE_KEY ? () => field.onChange('') : undefined}
        style={[styles.key, { height, backgroundColor: colors.surface }, isDisabled && styles.disabledKey]}
      >
        {key === BACKSPACE_KEY ? (
          <Icon icon={Delete} size={24} />
        ) : (
          <Text variant="figure" weight="medium" allowFontScaling={false}>
            {key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column gap={gap}>
      {keyRows.map((keys) => (
        <Row key={keys.join()} gap={gap}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  disabledKey: { opacity: 0.4 },
});
