import { DotLottieWorker } from '@lottiefiles/dotlottie-web';
import wasm from '@lottiefiles/dotlottie-web/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { LottiePlayerProps } from './LottiePlayer';
import { ANIMATIONS } from './animations';

// Left to itself, the player fetches this file from a CDN.
DotLottieWorker.setWasmUrl(Asset.fromModule(wasm).uri);

/** Plays off the main thread, where starting up would cost the celebration several frames. */
export default function WorkerPlayer({ kind, onFinish }: LottiePlayerProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    const data = JSON.stringify(ANIMATIONS[kind]);
    const player = new DotLottieWorker({ canvas, data, autoplay: true });
    player.addEventListener('complete', () => finish());
    return () => void player.destroy();
  }, [kind]);
  return <canvas key={kind} ref={canvasRef} style={{ width: '100%', height: '100%' }} />;
}
