import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, SIZES, SPACING, Text, Touchable } from '../../ui';

type PaywallLinkProps = { label: string; isDisabled?: boolean; onPress: () => void };

export function PaywallLink({ label, isDisabled, onPress }: PaywallLinkProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.link}>
      <Text variant="caption" weight="semibold" color={isDisabled ? 'textSecondary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The links to the terms and the privacy page, after any `children`. */
export function PaywallLinks({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Row justify="center" style={styles.links}>
      {children}
      <PaywallLink label="Terms" onPress={() => router.navigate('/settings/terms')} />
      <PaywallLink label="Privacy" onPress={() => router.navigate('/settings/privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap' },
  link: { justifyContent: 'center', minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.gap },
});
