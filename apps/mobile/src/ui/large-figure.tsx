import { formatMoneyParts } from '@expense-tracker/domain';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { useFormatters } from './formatters';
import { Text } from './text';
import type { ColorName } from './theme';

type FigureAppearance = { maxFontSize?: number; color?: ColorName; align?: 'center' };

/** `prefix` and `suffix` are drawn smaller, in the secondary colour. */
type LargeFigureProps = FigureAppearance & { prefix?: string; text: string; suffix?: string };

type MoneyFigureProps = FigureAppearance & { minorUnits: bigint; currency: string; showPlusSign?: boolean };

const AFFIX_SCALE = 0.62;
const TRACKING_EM = -0.04;

// A digit of Inter SemiBold with this tracking is at most this wide.
const CHARACTER_WIDTH_EM = 0.62;

/** Returns the largest font size, up to `maxFontSize`, at which `characterCount` digits fit into `width`. */
export function calculateFittingFontSize(characterCount: number, width: number, maxFontSize: number): number {
  // Android throws for a font size of 0.
  return clamp(Math.floor(width / (characterCount * CHARACTER_WIDTH_EM)), 1, maxFontSize);
}

/** The main figure of a screen. It shrinks to fit its width and never wraps. */
export function LargeFigure({
  prefix = '',
  text,
  suffix = '',
  maxFontSize = 48,
  color,
  align,
}: LargeFigureProps): ReactNode {
  const [width, setWidth] = useState(0);
  const characterCount = text.length + (prefix.length + suffix.length) * AFFIX_SCALE;
  const fontSize = width === 0 ? maxFontSize : calculateFittingFontSize(characterCount, width, maxFontSize);
  const getStyle = (size: number): TextStyle => ({
    fontSize: size,
    lineHeight: Math.round(maxFontSize * 1.2),
    letterSpacing: size * TRACKING_EM,
  });

  function renderAffix(affix: string): ReactNode {
    return (
      <Text variant="display" color="textSecondary" allowFontScaling={false} style={getStyle(fontSize * AFFIX_SCALE)}>
        {affix}
      </Text>
    );
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.container}>
      <Text
        variant="display"
        color={color}
        align={align}
        allowFontScaling={false}
        numberOfLines={1}
        style={getStyle(fontSize)}
      >
        {renderAffix(prefix)}
        {text}
        {renderAffix(suffix)}
      </Text>
    </View>
  );
}

/** A large amount with smaller decimals. */
export function MoneyFigure({ minorUnits, currency, showPlusSign, ...appearance }: MoneyFigureProps): ReactNode {
  const { locale } = useFormatters();
  const { integerPart, fractionPart, suffix } = formatMoneyParts(minorUnits, currency, { locale, showPlusSign });
  return <LargeFigure text={integerPart} suffix={fractionPart + suffix} {...appearance} />;
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
