import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Column, ScreenFrame, ScreenIntro, SPACING, useBottomPadding } from '../../ui';
import { CurrencyList } from '../currencies/currency-list';

type CurrencyStepProps = { currency: string; onChange: (currency: string) => void; onContinue: () => void };

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

export function CurrencyStep({ currency, onChange, onContinue }: CurrencyStepProps): ReactNode {
  const paddingBottom = useBottomPadding();
  // Fixed at the first render, so that the list does not reorder under the user's finger.
  const [preferredCodes] = useState([currency, ...COMMON_CURRENCIES]);

  function selectCurrency(code: string): void {
    Keyboard.dismiss();
    onChange(code);
  }

  return (
    <ScreenFrame>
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
        <Button label={`Continue with ${currency}`} onPress={onContinue} />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.margin } });
