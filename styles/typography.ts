import { StyleSheet, type TextStyle } from 'react-native';

export const FONTS = {
  Karantina: require('@/assets/fonts/Karantina-Bold.ttf'),
  SpaceMono: require('@/assets/fonts/SpaceMono-Regular.ttf'),
  ionicons: require('@/assets/fonts/Ionicons-Subset.ttf'),
};

export const TYPE = StyleSheet.create({
  hero: { fontSize: 62, fontWeight: '900', fontVariant: ['tabular-nums'], letterSpacing: -1.5 },
  bigFigure: { fontSize: 28, fontWeight: '900', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 22, fontWeight: '800', fontVariant: ['tabular-nums'] },
  display: { fontSize: 56, fontFamily: 'Karantina', textTransform: 'uppercase' },
  title: { fontSize: 24, fontWeight: '800' },
  section: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  label: { fontSize: 14 },
  caption: { fontSize: 12 },
  code: { fontSize: 20, fontFamily: 'SpaceMono' },
});

/** Karantina's glyphs, less those whose capitals it lacks. */
const KARANTINA = /^[\n -~\u00a0-\u00b4\u00b6-\u00feŒœ–—‘’‚“”„•…‹›€−]*$/;
/** The phone's own face is far wider, so it is set smaller. */
const SYSTEM_SCALE = 0.6;

/** Sets display text wholly in the phone's heaviest face, unless Karantina has all of its glyphs. */
export function displayFaceFor(text: string, style?: TextStyle): TextStyle | undefined {
  if (KARANTINA.test(text)) return undefined;
  const fontSize = Math.round((style?.fontSize ?? TYPE.display.fontSize) * SYSTEM_SCALE);
  return { fontFamily: 'System', fontWeight: '900', fontSize };
}
