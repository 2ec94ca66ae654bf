import { CURRENCIES } from '@expense-tracker/domain';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Column, Row, ScreenFrame, ScreenIntro, SPACING, Text, useBottomPadding } from '../../ui';
import { SignOutButton } from '../account/sign-out-button';
import { useReplicaView } from '../account/use-account';
import { CurrencyList } from '../currencies/currency-list';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

function getDeviceCurrency(): string {
  const [{ currencyCode }] = getLocales();
  return CURRENCIES.find(({ code, isWithdrawn }) => code === currencyCode && !isWithdrawn)?.code ?? 'USD';
}

export function CurrencyStepScreen(): ReactNode {
  const { email } = useReplicaView().profile;
  const [currency, setCurrency] = useState(getDeviceCurrency);
  const paddingBottom = useBottomPadding();
  // Fixed at the first render, so that the list does not reorder under the user's finger.
  const [preferredCodes] = useState([currency, ...COMMON_CURRENCIES]);

  function selectCurrency(code: string): void {
    Keyboard.dismiss();
    setCurrency(code);
  }

  return (
    <ScreenFrame>
      <Row justify="space-between" style={styles.header}>
        <Column isFlexible>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
        </Column>
        <SignOutButton />
      </Row>
      <Column gap="gap" isFlexible style={[styles.content, { paddingBottom }]}>
        <ScreenIntro
          title="Your home currency"
          message="Spend in any currency and see your totals in this one. You can change it later."
        />
        <CurrencyList
          isHomeCurrency
          preferredCodes={preferredCodes}
          selectedCode={currency}
          onSelect={selectCurrency}
        />
        <Button
          label={`Continue with ${currency}`}
          onPress={() => router.navigate({ pathname: '/onboarding-budget', params: { currency } })}
        />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.margin + SPACING.tight },
  content: { paddingHorizontal: SPACING.margin },
});
