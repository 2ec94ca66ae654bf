import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { RADII, SIZES, useColors } from './theme';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, isActive = false, isDisabled = false }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: isActive ? colors.primary : colors.surface },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={isActive ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.4 },
});
