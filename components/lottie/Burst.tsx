import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { useStillness } from '@/hooks/common/useStillness';

import { LottiePlayer } from './LottiePlayer';
import type { BurstKind } from './animations';

export interface BurstProps {
  kind: BurstKind;
  size: number;
}

/** Plays once from the middle of a parent that centres its children, and then is gone. */
export function Burst({ kind, size }: BurstProps) {
  const isStill = useStillness();
  const [isOver, setIsOver] = useState(false);
  if (isStill && !isOver) setIsOver(true);
  if (isOver) return null;

  return (
    <View aria-hidden testID="burst" style={[styles.burst, { width: size, height: size }]}>
      <ErrorBoundary fallback={() => null}>
        <LottiePlayer kind={kind} onFinish={() => setIsOver(true)} />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { position: 'absolute', pointerEvents: 'none' },
});
