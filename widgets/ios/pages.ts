import { LEAST_GAP } from '@/components/home/ringShape';
import { landColours } from '@/components/scene/stillScene';
import { BANDS, LEVELS_PER_BAND } from '@/config/ranks';
import { levelAt, rankOf } from '@/game/climb/levels';
import { EVERY_DATE, datesFrom } from '@/game/time/calendar';
import { placeAt } from '@/game/trail/places';
import { seasonOn } from '@/game/trail/seasons';
import { widgetOn } from '@/game/widget/widgetAt';
import { phoneRegion } from '@/services/region';
import { BAND_STYLES } from '@/styles/bands';
import { HOURS } from '@/styles/skies';
import type { Theme } from '@/styles/theme';
import { inBothSchemes, widgetColours, type WidgetColours } from '@/styles/widgets';
import type { DateKey } from '@/types/time';
import type { WidgetContent, WidgetFacts, WidgetFigures, WidgetNotice } from '@/types/widget';
import { formatDays, formatNumber, formatWeekday } from '@/utils/format';

import { HOME_LINK } from '../links';
import { NOTICES, describeBriefNotice, describeGoal, speakDay } from '../words';

type BySchemes<Value> = Record<Theme['scheme'], Value>;

/** Pages are stored as a property list, which can hold neither null nor undefined. */
interface PageBase {
  /** The extension takes today's date or "denied", and failing that the last page. */
  page: DateKey | 'denied';
  link: string;
  colours: BySchemes<WidgetColours>;
}

export interface NoticePage extends PageBase {
  notice: string;
  briefNotice: string;
}

/** The extension raises `steps` and `countedAt`, so the layout has to put those two into words. */
export interface DayPage
  extends
    PageBase,
    Pick<WidgetFigures, 'steps' | 'goal' | 'isMet' | 'countedAt'>,
    Pick<WidgetFacts, 'zone' | 'countsFrom'> {
  ofGoal: string;
  rank: string;
  /** The extension takes it out after a flight. Its `spoken` is the whole label. */
  streak?: { days: number; short: string; long: string; spoken: string };
  /** With "{steps}" in place of the figure. */
  spoken: string;
  numberLocale: string;
  /** From Sunday. */
  weekdays: string[];
  leastGap: number;
  /** A gradient for each band that the walker has reached, from the ground up. */
  stones: string[][];
  land: BySchemes<ReturnType<typeof landColours> & { sky: string[] }>;
}

export type Page = NoticePage | DayPage;

const A_SUNDAY = '2023-01-01';

const noticePage = (notice: WidgetNotice): NoticePage => ({
  page: 'denied',
  link: HOME_LINK,
  colours: inBothSchemes(widgetColours),
  notice: NOTICES[notice],
  briefNotice: describeBriefNotice(),
});

/** All that the extension needs until the app next runs, however long that is. */
export function pagesOf(content: WidgetContent, today: DateKey): Page[] {
  if (typeof content === 'string') return [noticePage(content)];
  const denied = noticePage('noAccess');
  const season = seasonOn(today, phoneRegion());
  const shared = {
    link: denied.link,
    colours: denied.colours,
    zone: content.zone,
    countsFrom: content.countsFrom,
    numberLocale: new Intl.NumberFormat().resolvedOptions().locale,
    weekdays: datesFrom(A_SUNDAY, 7).map((date) => formatWeekday(date)),
    leastGap: LEAST_GAP,
    stones: BANDS.slice(0, Math.ceil(levelAt(content.xp) / LEVELS_PER_BAND)).map(
      (band) => BAND_STYLES[band].bar,
    ),
    land: inBothSchemes((scheme) => {
      const { sky, light } = HOURS[scheme].day;
      const lighting = { season, scheme, daylight: light };
      return { sky: [...sky], ...landColours(placeAt(content.xp).land, lighting) };
    }),
  };

  const dayPage = (date: DateKey): DayPage => {
    const figures = widgetOn(content, date);
    const { steps, goal, isMet, countedAt, streak: days } = figures;
    return {
      ...shared,
      page: date,
      steps,
      goal,
      isMet,
      countedAt,
      ofGoal: describeGoal(goal),
      rank: rankOf(figures.level).rankName,
      spoken: speakDay({ ...figures, streak: null }, '{steps}'),
      ...(days !== null && {
        streak: {
          days,
          short: formatNumber(days),
          long: formatDays(days),
          spoken: speakDay(figures, '{steps}'),
        },
      }),
    };
  };

  return [denied, ...content.days.map(({ date }) => dayPage(date)), dayPage(EVERY_DATE.last)];
}
