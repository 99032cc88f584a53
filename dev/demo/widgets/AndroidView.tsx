import { Children, type CSSProperties, type ReactElement } from 'react';

import { FittedText } from './FittedText';

interface AndroidViewProps {
  widget: ReactElement<any, any>;
  onClick: (action: string) => void;
}

const DISPLAYS: Record<string, CSSProperties> = {
  LinearLayoutWidget: { display: 'flex', flexDirection: 'column', alignItems: 'flex-start' },
  FrameLayoutWidget: { display: 'grid', placeItems: 'start' },
};

/** Draws the shipped Android layout with the browser's own elements. */
export function AndroidView({ widget, onClick }: AndroidViewProps) {
  const { type, props } = widget;
  if (!type.__name__) return <AndroidView widget={type(props)} onClick={onClick} />;
  const { adjustsFontSizeToFit, ...own } = props.style ?? {};
  const style = { gridArea: '1 / 1', flex: 'none', ...DISPLAYS[type.__name__], ...own };
  if (props.svg) {
    return <img alt="" style={style} src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} />;
  }
  if (props.text) {
    return (
      <FittedText style={style} lines={props.maxLines} shrinks={adjustsFontSizeToFit}>
        {props.text}
      </FittedText>
    );
  }
  return (
    <div
      style={{ ...style, cursor: props.clickAction && 'pointer' }}
      role={props.accessibilityLabel && 'group'}
      aria-label={props.accessibilityLabel}
      onClick={(event) => {
        if (!props.clickAction) return;
        event.stopPropagation();
        onClick(props.clickAction);
      }}
    >
      {Children.toArray(props.children).map((child, index) => (
        <AndroidView key={index} widget={child as ReactElement} onClick={onClick} />
      ))}
    </div>
  );
}
