import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { rankOf } from '@/game/climb/levels';
import type { SkyView } from '@/styles/skies';
import type { WidgetColours } from '@/styles/widgets';
import type { Size } from '@/types/size';
import type { WidgetFigures } from '@/types/widget';
import { formatDays } from '@/utils/format';

import { Streak } from './Streak';
import { scenePicture } from './pictures';

const MARGIN = 12;

interface SceneProps extends Size {
  figures: WidgetFigures;
  sky: Omit<SkyView, 'finished'>;
  colours: WidgetColours;
}

/** The walker's own stretch of the trail, under their rank and streak. */
export function Scene({ figures, sky, colours, width, height }: SceneProps) {
  const size = { width, height };
  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={scenePicture(figures, sky, size)} style={size} />
      <FlexWidget style={{ marginLeft: MARGIN, marginTop: 10 }}>
        <TextWidget
          text={rankOf(figures.level).rankName}
          maxLines={1}
          allowFontScaling={false}
          style={{
            width: width - 2 * MARGIN,
            height: 23,
            fontSize: 17,
            fontWeight: '900',
            adjustsFontSizeToFit: true,
            color: colours.ink,
          }}
        />
        {figures.streak !== null && (
          <Streak days={figures.streak} format={formatDays} size={13} colours={colours} />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}
