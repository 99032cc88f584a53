import { mixColours } from '@/utils/colours';

import { DARK, LIGHT, type Theme } from './theme';

export type Hex = `#${string}`;

/** A widget's colours. Each is opaque, since it has the wallpaper behind it. */
export function widgetColours(scheme: Theme['scheme']) {
  const { ink, quiet, mint, green, gold, pink, lemon, flame, onFill } =
    scheme === 'dark' ? DARK : LIGHT;
  const face = scheme === 'dark' ? DARK.card : LIGHT.page;
  const groove = mixColours(face, quiet, scheme === 'dark' ? 0.2 : 0.13);
  const colours = { face, groove, ink, quiet, mint, green, gold, pink, lemon, flame, onFill };
  return colours as Record<keyof typeof colours, Hex>;
}

export type WidgetColours = ReturnType<typeof widgetColours>;

/** The system switches between the two without asking the app. */
export const inBothSchemes = <Value>(of: (scheme: Theme['scheme']) => Value) => ({
  light: of('light'),
  dark: of('dark'),
});
