import { useWindowDimensions } from 'react-native';

const MIN_SUPPORTED_WIDTH = 320;

/** True when the user's text size fits fewer characters on a line than the narrowest phone does at the default size. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SUPPORTED_WIDTH;
}
