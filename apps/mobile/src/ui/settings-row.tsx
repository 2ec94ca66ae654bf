import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './icon';
import { Chevron, ListRow } from './list-row';
import { ProBadge } from './pro-badge';
import { Text } from './text';
import { useColors } from './theme';
import { useIsTextLarge } from './use-is-text-large';

type SettingsRowProps = {
  icon: LucideIcon;
  title: string;
  value?: string;
  /** `link` opens a screen or a sheet, `action` takes effect directly, and `danger` deletes. */
  kind?: 'link' | 'action' | 'danger';
  isLoading?: boolean;
  isLocked?: boolean;
  onPress: () => void;
};

export function SettingsRow({
  icon,
  title,
  value,
  kind = 'link',
  isLoading,
  isLocked,
  onPress,
}: SettingsRowProps): ReactNode {
  const colors = useColors();
  const maxValueWidth = useIsTextLarge() ? '30%' : '45%';
  const indicator = isLoading ? <ActivityIndicator color={colors.textSecondary} /> : kind === 'link' && <Chevron />;
  const trailing = (
    <>
      {value !== undefined && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={{ maxWidth: maxValueWidth }}>
          {value}
        </Text>
      )}
      {isLocked && <ProBadge />}
      {indicator}
    </>
  );
  return (
    <ListRow
      title={title}
      titleColor={kind === 'danger' ? 'danger' : 'text'}
      leading={<Icon icon={icon} color={kind === 'danger' ? 'danger' : 'primary'} />}
      trailing={trailing}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
    />
  );
}
