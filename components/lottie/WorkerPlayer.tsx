import { DotLottieWorkerReact, setWasmUrl } from '@lottiefiles/dotlottie-react';
import wasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';

import type { LottiePlayerProps } from './LottiePlayer';
import { ANIMATIONS } from './animations';

// Left to itself, the player fetches this file from a CDN.
setWasmUrl(new URL(Asset.fromModule(wasm).uri, location.href).href);

/** Plays off the main thread, where starting up would cost the celebration several frames. */
export default function WorkerPlayer({ kind, onFinish }: LottiePlayerProps) {
  return (
    <DotLottieWorkerReact
      data={JSON.stringify(ANIMATIONS[kind])}
      autoplay
      dotLottieRefCallback={(player) => player?.addEventListener('complete', onFinish)}
    />
  );
}
