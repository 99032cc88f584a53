import { View, type ViewProps } from 'react-native';

import type { SceneLayout } from './sceneLayout';

interface SceneBoxProps extends ViewProps {
  layout: SceneLayout;
}

/** Holds a scene's layers. Drawings are never mirrored, so neither is what stands among them. */
export function SceneBox({ layout: { width, height }, style, ...view }: SceneBoxProps) {
  return <View {...view} style={[{ width, height, direction: 'ltr' }, style]} />;
}
