import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { TOUCH } from '@/styles/theme';
import type { WidgetColours } from '@/styles/widgets';
import type { Size } from '@/types/size';
import type { WidgetFigures } from '@/types/widget';
import { formatList, formatNumber } from '@/utils/format';

import { Streak } from './Streak';
import { refreshPicture, ringPicture } from './pictures';
import { describeGoal, speakCountedAt, speakRefresh } from '../words';

const FOOT = 32;
const MARGIN = 13;

/** About how wide the streak and the time are with their icons. Text cannot be measured here. */
const footWidth = (streak: string, time: string) =>
  2 * MARGIN + 40 + 7.3 * streak.length + 6 * time.length;

interface DialProps extends Size {
  figures: WidgetFigures;
  countedAt: string;
  colours: WidgetColours;
  hasStreak: boolean;
}

/** The ring, with the streak and the time of the count under it. */
export function Dial({ figures, countedAt, colours, hasStreak, width, height }: DialProps) {
  const ring = Math.min(width - 12, height - FOOT + 2, 180);
  const square = { width: ring, height: ring };
  const steps = formatNumber(figures.steps);
  const streak = hasStreak ? figures.streak : null;
  const scale =
    streak === null ? 1 : Math.min(1, width / footWidth(formatNumber(streak), countedAt));
  const timeWidth = streak === null ? width : width - TOUCH * scale;
  const margin = MARGIN * scale;
  return (
    <OverlapWidget style={{ width, height }}>
      <OverlapWidget
        style={{
          ...square,
          marginLeft: (width - ring) / 2,
          marginTop: (height - FOOT - ring) / 2 + 6,
        }}
      >
        <SvgWidget svg={ringPicture(figures, colours)} style={square} />
        <FlexWidget style={{ ...square, alignItems: 'center', justifyContent: 'center' }}>
          <TextWidget
            text={steps}
            allowFontScaling={false}
            style={{
              fontSize: ring * Math.min(0.26, 1.12 / steps.length),
              fontWeight: '900',
              color: colours.ink,
            }}
          />
          <TextWidget
            text={describeGoal(figures.goal)}
            allowFontScaling={false}
            style={{ fontSize: Math.max(9, ring * 0.092), color: colours.quiet, marginTop: -2 }}
          />
        </FlexWidget>
      </OverlapWidget>
      {streak !== null && (
        <FlexWidget
          style={{
            height: FOOT,
            marginTop: height - FOOT,
            marginLeft: margin - 2,
            justifyContent: 'center',
          }}
        >
          <Streak days={streak} format={formatNumber} size={13 * scale} colours={colours} />
        </FlexWidget>
      )}
      <FlexWidget
        clickAction="sync"
        accessibilityLabel={formatList([speakCountedAt(countedAt), speakRefresh()])}
        style={{
          width: timeWidth,
          height: TOUCH,
          marginLeft: width - timeWidth,
          marginTop: height - TOUCH,
          paddingTop: TOUCH - FOOT,
          paddingRight: streak === null ? 0 : margin,
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: streak === null ? 'center' : 'flex-end',
        }}
      >
        <SvgWidget
          svg={refreshPicture(colours.quiet)}
          style={{ width: 11 * scale, height: 11 * scale, marginRight: 3 * scale }}
        />
        <TextWidget
          text={countedAt}
          maxLines={1}
          allowFontScaling={false}
          style={{ fontSize: 11 * scale, color: colours.quiet }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}
