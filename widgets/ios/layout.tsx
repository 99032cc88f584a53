import {
  AccessoryWidgetBackground,
  Circle,
  Ellipse,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  opacity,
  padding,
  rotationEffect,
  strokeBorder,
  widgetURL,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { DayPage, NoticePage, Page } from './pages';

/**
 * Babel turns this function into text, which the extension runs. It can use only its arguments and
 * the imports above, and no syntax that Babel needs a helper for, such as a spread.
 */
export function layout(page: Page, environment: WidgetEnvironment) {
  'widget';
  // iOS passes no props for its placeholder, or if it has cleared the cache that holds them.
  if (!page.colours) {
    return (
      <VStack spacing={6} modifiers={[containerBackground('clear', 'widget')]}>
        <Image systemName="figure.walk" size={22} />
        <Text modifiers={[font({ size: 11, weight: 'bold' })]}>{'Cairnstep'}</Text>
      </VStack>
    );
  }

  const family = environment.widgetFamily;
  // On the lock screen and a tinted home screen, iOS repaints all that is opaque in one colour.
  const isInColour = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const scheme = isInColour && environment.colorScheme !== 'dark' ? 'light' : 'dark';
  const colours = page.colours[scheme];
  const ANY = 10_000;
  const fill = (alignment: 'center' | 'topLeading' | 'bottom' | 'leading') =>
    frame({ minWidth: 0, maxWidth: ANY, minHeight: 0, maxHeight: ANY, alignment });
  const downwards = (colors: string[]): ShapeStyle => ({
    type: 'linearGradient',
    colors,
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  });
  const type = (size: number, weight: 'black' | 'bold' | 'regular', lines = 1) => [
    font({ size, weight }),
    foregroundStyle(weight === 'regular' ? colours.quiet : colours.ink),
    lineLimit(lines),
    minimumScaleFactor(0.5),
    multilineTextAlignment('center'),
  ];
  const stepsOf = (day: DayPage) =>
    day.steps.toLocaleString(day.numberLocale, { numberingSystem: 'latn' });

  function ring(day: DayPage, size: number, inside: React.ReactNode) {
    const lineWidth = Math.max(5, size * 0.086);
    const length = Math.PI * (size - lineWidth);
    const laps = day.steps / day.goal;
    const lap = (part: number, content: ShapeStyle, strength = 1) => (
      <Circle
        modifiers={[
          foregroundStyle('clear'),
          strokeBorder({
            content,
            shape: 'circle',
            style: {
              lineWidth,
              lineCap: 'round',
              dash: part >= 1 ? [] : [part * (length * (1 - day.leastGap) - lineWidth), length],
            },
          }),
          rotationEffect((180 * lineWidth) / length - 90),
          opacity(strength),
        ]}
      />
    );
    return (
      <ZStack
        modifiers={[
          frame({ width: size, height: size }),
          accessibilityElement('ignore'),
          accessibilityLabel((day.streak ?? day).spoken.replace('{steps}', stepsOf(day))),
        ]}
      >
        {isInColour ? lap(1, colours.groove) : lap(1, colours.ink, 0.25)}
        {laps > 0 && lap(laps, isInColour ? downwards([colours.mint, colours.green]) : colours.ink)}
        {isInColour && laps > 1 && lap(laps - 1, colours.gold)}
        {isInColour && laps > 2 && lap(laps % 1, colours.pink)}
        {isInColour && (day.isMet || laps >= 1) && (
          <ZStack
            modifiers={[frame({ width: 17, height: 17 }), offset({ y: (lineWidth - size) / 2 })]}
          >
            <Circle modifiers={[foregroundStyle(colours.lemon)]} />
            <Circle modifiers={[foregroundStyle(colours.gold), padding({ all: 1.5 })]} />
            <Image
              systemName="checkmark"
              color={colours.onFill}
              modifiers={[font({ size: 8, weight: 'black' })]}
            />
          </ZStack>
        )}
        <VStack spacing={0} modifiers={[frame({ width: size * 0.68 })]}>
          {inside}
        </VStack>
      </ZStack>
    );
  }

  const steps = (day: DayPage, size: number) => (
    <Text modifiers={type(size, 'black')}>{stepsOf(day)}</Text>
  );
  const goal = (day: DayPage) => <Text modifiers={type(12, 'regular')}>{day.ofGoal}</Text>;
  const time = (day: DayPage, size: number) => (
    <Text date={new Date(day.countedAt)} dateStyle="time" modifiers={type(size, 'regular')} />
  );

  const countedAt = (day: DayPage) => (
    <HStack spacing={3} modifiers={[accessibilityElement('combine')]}>
      <Text modifiers={type(11, 'regular')}>{day.weekdays[new Date(day.countedAt).getDay()]}</Text>
      {time(day, 11)}
    </HStack>
  );

  const streak = (day: DayPage, length: 'short' | 'long') =>
    day.streak && (
      <HStack spacing={3} modifiers={[accessibilityHidden(true)]}>
        <Image
          systemName="flame.fill"
          size={12}
          color={isInColour && day.streak.days > 0 ? colours.flame : colours.quiet}
        />
        <Text modifiers={type(13, 'bold')}>{day.streak[length]}</Text>
      </HStack>
    );

  const walker = (size: number) => (
    <Image
      systemName="figure.walk"
      size={size}
      color={isInColour ? colours.green : colours.ink}
      modifiers={[accessibilityHidden(true)]}
    />
  );

  const dial = (day: DayPage, hasStreak: boolean) => (
    <VStack spacing={5} modifiers={[padding({ horizontal: 13, top: 5 })]}>
      {ring(day, 106, [steps(day, 27), goal(day)])}
      <HStack spacing={0}>
        {hasStreak && streak(day, 'short')}
        {hasStreak && <Spacer />}
        {countedAt(day)}
      </HStack>
    </VStack>
  );

  function land(day: DayPage) {
    const paints = day.land[scheme];
    const hill = (colour: string, width: number, x: number, top: number) => (
      <Ellipse
        modifiers={[
          foregroundStyle(colour),
          frame({ width, height: 130 }),
          offset({ x, y: 130 - top }),
        ]}
      />
    );
    return (
      <ZStack
        alignment="bottom"
        modifiers={[fill('bottom'), background(downwards(paints.sky)), clipped()]}
      >
        {hill(paints.far, 230, 55, 76)}
        {hill(paints.middle, 270, -65, 61)}
        {hill(paints.near, 420, 45, 42)}
        {hill(paints.trail, 560, -30, 22)}
        {hill(paints.ground, 560, -36, 13)}
        {day.stones.map((stone, index) => (
          <Ellipse
            key={index}
            modifiers={[
              foregroundStyle(downwards(stone)),
              frame({ width: 50 - 7 * index, height: 18 - 1.3 * index }),
              rotationEffect(index % 2 ? 5 : -3),
              offset({ x: 42 + (index % 2) * 2, y: -24 - index * (13.5 - index / 2) }),
            ]}
          />
        ))}
      </ZStack>
    );
  }

  function showDay(day: DayPage) {
    if (family === 'accessoryCircular') return ring(day, 64, [steps(day, 15), time(day, 9)]);
    if (family === 'accessoryRectangular') {
      return (
        <HStack spacing={8} modifiers={[fill('leading')]}>
          {ring(day, 50, streak(day, 'short') ?? walker(18))}
          <VStack spacing={0} alignment="leading">
            <VStack spacing={0} alignment="leading" modifiers={[accessibilityHidden(true)]}>
              {steps(day, 20)}
              {goal(day)}
            </VStack>
            {countedAt(day)}
          </VStack>
        </HStack>
      );
    }
    if (family === 'systemSmall') return dial(day, !!day.streak);
    return (
      <HStack spacing={0} modifiers={[fill('center')]}>
        <ZStack modifiers={[frame({ width: 144 })]}>{dial(day, false)}</ZStack>
        <ZStack modifiers={[fill('center')]}>
          {isInColour && land(day)}
          <VStack
            spacing={2}
            alignment="leading"
            modifiers={[padding({ all: 13 }), fill('topLeading')]}
          >
            <Text modifiers={type(17, 'black')}>{day.rank}</Text>
            {streak(day, 'long')}
          </VStack>
        </ZStack>
      </HStack>
    );
  }

  function showNotice(shown: NoticePage) {
    const isRound = family === 'accessoryCircular';
    const isOnLockScreen = isRound || family === 'accessoryRectangular';
    return (
      <ZStack modifiers={[fill('center')]}>
        {isRound && <AccessoryWidgetBackground />}
        <VStack spacing={isRound ? 1 : 10} modifiers={[padding({ all: isOnLockScreen ? 6 : 14 })]}>
          {family !== 'accessoryRectangular' && walker(isRound ? 18 : 36)}
          <Text modifiers={isRound ? type(10, 'bold') : type(14, 'bold', 3)}>
            {isRound ? shown.briefNotice : shown.notice}
          </Text>
        </VStack>
      </ZStack>
    );
  }

  return (
    <ZStack
      modifiers={[
        fill('center'),
        containerBackground(colours.face, 'widget'),
        widgetURL(page.link),
      ]}
    >
      {'notice' in page ? showNotice(page) : showDay(page)}
    </ZStack>
  );
}
