import { landShapes } from '@/components/scene/pieces';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { LAND_IDS, SEASONS } from '@/config/lands';
import { BANDS } from '@/config/ranks';
import { BAND_STYLES } from '@/styles/bands';
import { groundOf } from '@/styles/scene/lands';
import { HOURS } from '@/styles/skies';
import { DARK, LIGHT } from '@/styles/theme';
import { channelsOf } from '@/utils/colours';

function luminance(colour) {
  const [red, green, blue] = channelsOf(colour)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) =>
  Math.max(luminance(a), luminance(b)) / Math.min(luminance(a), luminance(b));

const inEverySeason = (coloursOf) =>
  LAND_IDS.flatMap((land) => SEASONS.flatMap((season) => coloursOf(land, season)));

/** Only terrain is stretched. */
const isTerrain = (shape) => shape.transform !== undefined;

// axe cannot judge text on a gradient, so these pairs are checked from the tokens.
test.each([LIGHT, DARK])('text keeps 4.5:1 in the $scheme theme', (theme) => {
  const surfaces = [
    theme.page,
    theme.card,
    theme.raised,
    theme.mintWash,
    theme.lemonWash,
    theme.pinkWash,
  ];
  const hours = Object.values(HOURS[theme.scheme]);
  const underFigures = [
    ...hours.map(({ sky }) => sky[1]),
    ...inEverySeason((land, season) => groundOf(land, season, theme.scheme)),
  ];
  // Snow is the hard case in the dark.
  const scenery = [
    ...BANDS.flatMap((band) => BAND_STYLES[band].sky[theme.scheme]),
    ...inEverySeason((land, season) =>
      landShapes(land, { season, scheme: theme.scheme }, sceneLayout(400, 200))
        .filter(isTerrain)
        .map(({ fill, stroke }) => stroke ?? fill),
    ),
  ];
  const grounds = {
    ink: [...surfaces, ...hours.map(({ sky }) => sky[0]), ...underFigures, ...scenery],
    quiet: [...surfaces, ...underFigures],
    success: surfaces,
    danger: surfaces,
    onFill: [
      theme.mint,
      theme.lemon,
      theme.pink,
      theme.gold,
      ...BANDS.flatMap((band) => BAND_STYLES[band].pill),
    ],
  };
  const tooFaint = Object.entries(grounds).flatMap(([tone, colours]) =>
    colours
      .filter((ground) => contrast(theme[tone], ground) < 4.5)
      .map((ground) => `${tone} on ${ground}`),
  );
  expect(tooFaint).toEqual([]);
});
