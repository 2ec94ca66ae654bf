import type { ImagePoint } from '@expense-tracker/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useColors } from '../../ui';
import type { Size } from './photo-framing';

type OutlinedPhotoProps = { uri: string; size: Size; regions: ImagePoint[][]; onLoad?: (size: Size) => void };

/** A photo with outlines around the text that was read from it. */
export function OutlinedPhoto({ uri, size: { width, height }, regions, onLoad }: OutlinedPhotoProps): ReactNode {
  const colors = useColors();
  return (
    <View style={{ width, height }}>
      {/* Not cached on disk, where a copy would outlive the account. */}
      <Image
        source={{ uri }}
        alt="Receipt photo"
        cachePolicy="memory"
        allowDownscaling={false}
        onLoad={({ source }) => onLoad?.(source)}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {regions.map((corners, index) => (
          <Polygon
            key={index}
            points={corners.map(({ x, y }) => `${x * width},${y * height}`).join(' ')}
            fill={colors.incomeFill}
            fillOpacity={0.14}
            stroke={colors.incomeFill}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
