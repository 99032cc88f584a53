import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useEngine } from '../common/useEngine';

/** The card is drawn only when asked for, and captured as soon as it is laid out. */
export function useShareCard(subject: string) {
  const { shareFile } = useEngine();
  const cardRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'drawing' | 'failed'>('idle');

  async function capture() {
    try {
      // In a browser this library is 200 KB, which a launch should not wait for.
      const { captureRef } = await import('react-native-view-shot');
      await new Promise(requestAnimationFrame);
      const content = await captureRef(cardRef, { format: 'png', result: 'base64' });
      const name = `cairnstep-${subject}.png`;
      await shareFile({ name, mimeType: 'image/png', content, encoding: 'base64' });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { cardRef, status, capture, share: () => setStatus('drawing') };
}
