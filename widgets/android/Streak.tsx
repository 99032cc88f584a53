import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetColours } from '@/styles/widgets';

import { flamePicture } from './pictures';

interface StreakProps {
  days: number;
  format: (days: number) => string;
  size: number;
  colours: WidgetColours;
}

export function Streak({ days, format, size, colours }: StreakProps) {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <SvgWidget
        svg={flamePicture(days > 0 ? colours.flame : colours.quiet)}
        style={{ width: size + 2, height: size + 2, marginRight: 2 }}
      />
      <TextWidget
        text={format(days)}
        allowFontScaling={false}
        style={{ fontSize: size, fontWeight: '700', color: colours.ink }}
      />
    </FlexWidget>
  );
}
