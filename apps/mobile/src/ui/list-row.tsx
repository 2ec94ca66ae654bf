import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { type ColorName, SIZES, SPACING } from './theme';
import { Touchable } from './touchable';
import { useIsTextLarge } from './use-is-text-large';

type ListRowProps = Omit<PressableProps, 'style' | 'children'> & {
  title: string;
  titleColor?: ColorName;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
};

type OptionRowProps = Omit<ListRowProps, 'trailing'> & { isSelected: boolean };

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  ...pressableProps
}: ListRowProps): ReactNode {
  const hasSubtitle = subtitle !== undefined;
  const maxLineCount = useIsTextLarge() ? 2 : 1;
  const style = [styles.row, hasSubtitle && styles.twoLineRow];
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text
          weight={hasSubtitle ? 'semibold' : 'regular'}
          color={titleColor}
          numberOfLines={hasSubtitle ? maxLineCount : 2}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
    </>
  );

  if (!pressableProps.onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable style={style} {...pressableProps}>
      {content}
    </Touchable>
  );
}

/** A choice in a picker. Pass `role="checkbox"` when several can be selected. */
export function OptionRow({ isSelected, role = 'radio', ...props }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} color="primary" />}
      {...props}
    />
  );
}

export function Chevron(): ReactNode {
  return <Icon icon={ChevronRight} color="textSecondary" size={18} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.fieldRow,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
  },
  twoLineRow: { minHeight: SIZES.listRow },
});
