import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PhoneClock } from './PhoneClock';
import { SampleAd } from './SampleAd';
import { openApp } from './demoActions';

const INSETS = { top: 34, bottom: 14, left: 0, right: 0 };

interface PhoneFrameProps {
  /** The app, or nothing while it is closed. */
  children: ReactNode;
}

export function PhoneFrame({ children }: PhoneFrameProps) {
  const window = useWindowDimensions();
  const frame = {
    x: 0,
    y: 0,
    width: Math.min(390, window.width),
    height: Math.min(844, window.height - 48),
  };
  return (
    <div className="phone">
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={INSETS}>
          {children ?? (
            <div className="closed">
              <p>The app is closed. Walk, or skip to tomorrow: the phone keeps counting.</p>
              <button onClick={openApp}>Open Cairnstep</button>
            </div>
          )}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <SampleAd />
      <PhoneClock />
    </div>
  );
}
