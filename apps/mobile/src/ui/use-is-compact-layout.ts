import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The header, the amount, the categories, three field rows, the keypad and Save.
const REGULAR_LAYOUT_HEIGHT = 720;

/** True when the screen is too short to show every field of the regular entry form above the keypad. */
export function useIsCompactLayout(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < REGULAR_LAYOUT_HEIGHT;
}
