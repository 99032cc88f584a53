import { useEffect, useReducer } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { SECOND } from '@/game/time/calendar';
import { runLayout } from '@/test/standins/swiftUi';
import { StepsWidget } from '@/widgets/android/StepsWidget';
import { layout } from '@/widgets/ios/layout';

import { AndroidView } from './AndroidView';
import { SwiftUiView } from './SwiftUiView';
import { extensionProps, phoneTime } from './shown';
import { openHome, wake } from '../demoActions';
import { phoneState } from '../demoPhone';

const WIDE = { width: 338, height: 158 };
const SMALL = { width: 158, height: 158 };
const SMALLEST = { width: 110, height: 110 };
const FAMILIES = {
  systemMedium: WIDE,
  accessoryCircular: { width: 72, height: 72 },
  systemSmall: SMALL,
  accessoryRectangular: { width: 160, height: 72 },
};

function IosWidgets({ scheme }: { scheme: string }) {
  const props = extensionProps();
  return Object.entries(FAMILIES).map(([widgetFamily, size]) => {
    const isOnLockScreen = widgetFamily.startsWith('accessory');
    const widgetRenderingMode = isOnLockScreen ? 'vibrant' : 'fullColor';
    const view = runLayout(layout, props, {
      widgetFamily,
      widgetRenderingMode,
      colorScheme: scheme,
    });
    const background = view.modifiers.find(({ name }) => name === 'containerBackground')?.value;
    const card = !isOnLockScreen && { background, borderRadius: 22, overflow: 'hidden' };
    return (
      <div key={widgetFamily} style={{ ...size, ...card, cursor: 'pointer' }} onClick={openHome}>
        <SwiftUiView view={view} />
      </div>
    );
  });
}

export function Widgets() {
  const { model, widget } = useStore(phoneState);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, 20 * SECOND);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Widgets</h2>
      <div className="wallpaper" data-testid="widgets">
        {model === 'iphone' ? (
          <IosWidgets scheme={scheme} />
        ) : (
          [WIDE, SMALL, SMALLEST].map((size) => (
            <AndroidView
              key={size.width}
              widget={<StepsWidget {...size} content={widget} time={phoneTime()} scheme={scheme} />}
              onClick={(action) => (action === 'OPEN_URI' ? openHome() : void wake())}
            />
          ))
        )}
      </div>
      <p>
        {model === 'iphone'
          ? 'Two for the home screen, and two for the lock screen. They ask the pedometer themselves.'
          : 'They follow each sync. Tap the time to run one.'}
      </p>
    </section>
  );
}
