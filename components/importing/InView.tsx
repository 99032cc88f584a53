import { useContext, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { BringIntoViewContext } from '@/components/common/FormScrollView';

/** Scrolls itself into view, since the row that was tapped may be the last one on screen. */
export function InView(props: ViewProps) {
  const view = useRef<View>(null);
  const bringIntoView = useContext(BringIntoViewContext);
  return (
    <View {...props} ref={view} onLayout={() => view.current && bringIntoView?.(view.current)} />
  );
}
