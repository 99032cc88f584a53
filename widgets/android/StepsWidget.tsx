import { FlexWidget } from 'react-native-android-widget';

import { rankOf } from '@/game/climb/levels';
import { wallTimeAt } from '@/game/time/calendar';
import { skyPhaseAt } from '@/game/time/skyPhase';
import { widgetAt } from '@/game/widget/widgetAt';
import { RADIUS, type Theme } from '@/styles/theme';
import { widgetColours } from '@/styles/widgets';
import type { Size } from '@/types/size';
import type { Instant, LocalTime } from '@/types/time';
import type { WidgetContent, WidgetFacts, WidgetNotice } from '@/types/widget';
import { formatList, formatNumber, formatWeekday } from '@/utils/format';
import { formatTime } from '@/utils/formatTime';

import { Dial } from './Dial';
import { Notice } from './Notice';
import { Scene } from './Scene';
import { HOME_LINK } from '../links';
import { NOTICES, speakDay } from '../words';

/** Either widget can be resized, and from this width on it has the scene. */
const WIDE = 240;

interface StepsWidgetProps extends Size {
  content: WidgetContent;
  time: LocalTime;
  scheme: Theme['scheme'];
}

/** With the weekday, since the picture stays until the system lets the app draw another. */
function formatCountedAt(instant: Instant, zone: string) {
  const wall = new Date(wallTimeAt(instant, zone)).toISOString();
  return `${formatWeekday(wall.slice(0, 10))} ${formatTime(wall.slice(11, 16))}`;
}

function showNotice(notice: WidgetNotice, { scheme, width, height }: StepsWidgetProps) {
  const text = NOTICES[notice];
  return {
    label: text,
    main: <Notice text={text} colours={widgetColours(scheme)} width={width} height={height} />,
    beside: null,
  };
}

function showFigures(facts: WidgetFacts, { time, scheme, width, height }: StepsWidgetProps) {
  const figures = widgetAt(facts, time);
  const isWide = width >= WIDE;
  const dialWidth = isWide ? Math.round(Math.min(width * 0.43, height)) : width;
  const shared = { figures, colours: widgetColours(scheme), height };
  const countedAt = formatCountedAt(figures.countedAt, time.zone);
  const sky = { scheme, phase: skyPhaseAt(time) };
  return {
    label: formatList([
      speakDay(figures, formatNumber(figures.steps)),
      isWide && rankOf(figures.level).rankName,
    ]),
    main: <Dial {...shared} width={dialWidth} countedAt={countedAt} hasStreak={!isWide} />,
    beside: isWide && <Scene {...shared} width={width - dialWidth} sky={sky} />,
  };
}

export function StepsWidget(props: StepsWidgetProps) {
  const { content, scheme, width, height } = props;
  const { label, main, beside } =
    typeof content === 'string' ? showNotice(content, props) : showFigures(content, props);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: HOME_LINK }}
      accessibilityLabel={label}
      style={{
        width,
        height,
        flexDirection: 'row',
        borderRadius: RADIUS.card,
        overflow: 'hidden',
        backgroundColor: widgetColours(scheme).face,
      }}
    >
      {main}
      {beside}
    </FlexWidget>
  );
}
