import { useId, type CSSProperties } from 'react';

import type { SwiftView } from '@/test/standins/swiftUi';

import { FittedText } from './FittedText';
import { phoneTime } from './shown';

/** Likenesses of the system's symbols, in a box of 24. */
const SYMBOLS: Record<string, object> = {
  'flame.fill': { d: 'M10 1Q18 4 20 12Q22 23 12 23Q3 23 4 14Q5 10 8 7Q10 5 10 1Z', stroke: 'none' },
  checkmark: { d: 'M4 13l5 6L20 5', fill: 'none', strokeWidth: 4.5 },
  'figure.walk': {
    d: 'M13 2.5v.5M7 12l2-4h4l2 3l3 2M12 8l-1 6l4 3l1 5M11 14l-1 4l-3 4',
    fill: 'none',
    strokeWidth: 2.6,
  },
};

const WEIGHTS: Record<string, number> = { regular: 400, bold: 700, black: 900 };
const PLACES: Record<string, string> = { topLeading: 'start', bottom: 'end', leading: 'start' };

const paintOf = (style: any) =>
  style?.colors ? `linear-gradient(${style.colors})` : style?.replace('clear', 'transparent');

function boxOf({ type, props }: SwiftView, has: Record<string, any>): CSSProperties {
  const { frame = {}, padding = {}, offset = {} } = has;
  const place = PLACES[frame.alignment] ?? 'center';
  const isShape = ['Circle', 'Ellipse', 'AccessoryWidgetBackground'].includes(type);
  const full = frame.maxWidth || isShape ? '100%' : undefined;
  return {
    gridArea: '1 / 1',
    position: 'relative',
    display: type === 'ZStack' ? 'grid' : 'flex',
    gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)',
    flexDirection: type === 'HStack' ? 'row' : 'column',
    flex: type === 'Spacer' ? 1 : frame.width && 'none',
    gap: props.spacing,
    justifyContent: place,
    justifyItems: 'center',
    alignItems: PLACES[props.alignment] ?? 'center',
    width: frame.width ?? full,
    height: frame.height ?? full,
    minWidth: 0,
    padding: padding.all ?? `${padding.top ?? 0}px ${padding.horizontal ?? 0}px 0`,
    translate: `${offset.x ?? 0}px ${offset.y ?? 0}px`,
    rotate: `${has.rotationEffect ?? 0}deg`,
    opacity: has.opacity,
    overflow: 'clipped' in has ? 'hidden' : undefined,
    borderRadius: isShape ? '50%' : undefined,
    background: isShape
      ? `${paintOf(has.foregroundStyle ?? '#fff3')} content-box`
      : paintOf(has.background),
  };
}

function Stroke({ content, style }: { content: any; style: any }) {
  const id = useId();
  const [top, bottom = top] = content.colors ?? [content];
  return (
    <svg width="100%" height="100%">
      <linearGradient id={id} x2={0} y2={1}>
        <stop offset={0} stopColor={top} />
        <stop offset={1} stopColor={bottom} />
      </linearGradient>
      <circle
        cx="50%"
        cy="50%"
        style={{ r: `calc(50% - ${style.lineWidth / 2}px)` } as CSSProperties}
        fill="none"
        stroke={`url(#${id})`}
        strokeWidth={style.lineWidth}
        strokeLinecap={style.lineCap}
        strokeDasharray={style.dash.join()}
      />
    </svg>
  );
}

const hasSpacer = (view: SwiftView | string): boolean =>
  typeof view !== 'string' && (view.type === 'Spacer' || view.children.some(hasSpacer));

/** Draws the shipped iOS layout with the browser's own elements. */
export function SwiftUiView({ view }: { view: SwiftView }) {
  const { type, props, children } = view;
  const has = Object.fromEntries(view.modifiers.map(({ name, value }) => [name, value]));
  if (type === 'Text') {
    const { size: fontSize, weight } = has.font;
    const style = { fontSize, fontWeight: WEIGHTS[weight], color: has.foregroundStyle };
    const time = { timeStyle: 'short', timeZone: phoneTime().zone };
    return (
      <FittedText style={{ ...style, textAlign: 'center' }} lines={has.lineLimit} shrinks>
        {props.date?.toLocaleTimeString(undefined, time) ?? children.join('')}
      </FittedText>
    );
  }
  if (type === 'Image') {
    const size = (props.size ?? has.font.size) * 1.1;
    return (
      <svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        style={{ gridArea: '1 / 1', zIndex: 1, flex: 'none' }}
      >
        <path
          fill={props.color}
          stroke={props.color}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...SYMBOLS[props.systemName]}
        />
      </svg>
    );
  }
  return (
    <div style={{ ...boxOf(view, has), ...(hasSpacer(view) && { width: '100%' }) }}>
      {has.strokeBorder && <Stroke {...has.strokeBorder} />}
      {children.map((child, index) => (
        <SwiftUiView key={index} view={child as SwiftView} />
      ))}
    </div>
  );
}
