import { useLayoutEffect, useRef, type CSSProperties } from 'react';

interface FittedTextProps {
  style: CSSProperties;
  lines?: number;
  shrinks?: boolean;
  children: string;
}

/** Text that can get smaller until it fits, as on both phones. */
export function FittedText({ style, lines, shrinks, children }: FittedTextProps) {
  const ref = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const text = ref.current;
    for (let size = Number(style.fontSize); text && shrinks && size > 5; size -= 0.5) {
      text.style.fontSize = `${size}px`;
      if (text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight + 3) break;
    }
  });
  const whiteSpace = lines === 1 ? 'nowrap' : undefined;
  return (
    <div ref={ref} style={{ maxWidth: '100%', alignContent: 'center', whiteSpace, ...style }}>
      {children}
    </div>
  );
}
