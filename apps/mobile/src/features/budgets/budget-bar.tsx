import type { BudgetLevel, BudgetProgress } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, ProgressBar, type Tone, useColors } from '../../ui';

type LevelAppearance = { description: string; fillColor: ColorName; textColor: ColorName; tone: Tone };

export const BUDGET_LEVEL_APPEARANCES: Record<BudgetLevel, LevelAppearance> = {
  normal: { description: 'Within budget', fillColor: 'primary', textColor: 'text', tone: 'primary' },
  warning: { description: 'Close to the budget', fillColor: 'warningFill', textColor: 'warning', tone: 'warning' },
  exceeded: { description: 'Over budget', fillColor: 'danger', textColor: 'danger', tone: 'danger' },
};

/** The share of a budget that is spent. In the current month, a marker shows how far the month has advanced. */
export function BudgetBar({ progress: { level, pace, spentPercent } }: { progress: BudgetProgress }): ReactNode {
  const colors = useColors();
  const { description, fillColor } = BUDGET_LEVEL_APPEARANCES[level];
  return (
    <View style={styles.frame}>
      <ProgressBar label={description} fraction={spentPercent / 100} color={fillColor} />
      {pace && (
        <View
          style={[
            styles.todayMarker,
            { left: `${pace.elapsedFraction * 100}%`, backgroundColor: colors.text, borderColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  // The border separates the marker from a dark fill.
  todayMarker: { position: 'absolute', width: 4, height: 20, marginLeft: -2, borderWidth: 1, borderRadius: 2 },
});
