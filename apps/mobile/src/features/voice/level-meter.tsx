import { clamp, range } from 'es-toolkit';
import type { AudioRecorder } from 'expo-audio';
import { Duration } from 'luxon';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, RADII, Row, Text, useColors } from '../../ui';
import { MAX_RECORDING_MS } from './record-audio';

/** `levels` run from 0 to 1, oldest first. */
type Reading = { levels: number[]; durationMs: number };

const BAR_COUNT = 26;
const BAR_WIDTH = 6;
const METER_HEIGHT = 96;
const SAMPLE_INTERVAL_MS = 80;
// The recorder reports decibels below full scale. A quiet room is at about this level.
const SILENCE_DECIBELS = -50;

function formatDuration(durationMs: number): string {
  return Duration.fromMillis(durationMs).toFormat('m:ss');
}

export function LevelMeter({ levels = [], durationMs = 0 }: Partial<Reading>): ReactNode {
  const colors = useColors();
  return (
    <Column align="center" gap="margin">
      <Row aria-hidden style={styles.meter}>
        {range(BAR_COUNT).map((index) => {
          const height = Math.max(BAR_WIDTH, (levels[index] ?? 0) * METER_HEIGHT);
          const backgroundColor = index < levels.length ? colors.accent : colors.surfaceMuted;
          return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </Row>
      <Text role="timer" variant="secondary" weight="semibold" isTabular>
        {formatDuration(durationMs)}
        <Text variant="secondary" weight="semibold" color="textSecondary" isTabular>
          {` / ${formatDuration(MAX_RECORDING_MS)}`}
        </Text>
      </Text>
    </Column>
  );
}

export function LiveLevelMeter({ recorder }: { recorder: AudioRecorder }): ReactNode {
  const [reading, setReading] = useState<Reading>({ levels: [], durationMs: 0 });
  useEffect(() => {
    const interval = setInterval(() => {
      const { metering = SILENCE_DECIBELS, durationMillis } = recorder.getStatus();
      const level = clamp(1 - metering / SILENCE_DECIBELS, 0, 1);
      setReading(({ levels }) => ({ levels: [...levels, level].slice(-BAR_COUNT), durationMs: durationMillis }));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [recorder]);
  return <LevelMeter {...reading} />;
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT, gap: 5 },
  bar: { width: BAR_WIDTH, borderRadius: RADII.pill },
});
