/** These give their own light, so the hour never dims them. */
export const LIGHTS = {
  glow: '#FFE27A',
  flame: '#FF8A3C',
  beam: '#FFF6B0A6',
  aurora: '#3DE8B0B3',
  auroraFringe: '#B98CFF80',
};

export const PAINTS = {
  ...LIGHTS,
  white: '#FFFFFF',
  cream: '#FFF3D9',
  sand: '#F3CB85',
  ochre: '#E5A95B',
  clay: '#DE7F4E',
  rust: '#B95A38',
  red: '#EA4F52',
  pink: '#F78FD0',
  heather: '#A765D9',
  wood: '#B98150',
  bark: '#7C5136',
  lime: '#9AD455',
  leaf: '#5DB653',
  pine: '#2F8F68',
  spruce: '#1F6E58',
  ice: '#CDEEFF',
  shallows: '#92D3F8',
  water: '#52AEEE',
  deep: '#2C74C4',
  chalk: '#DCDDE8',
  stone: '#A9ADC2',
  slate: '#737A99',
  coal: '#34364F',
  gold: '#FFC531',
  orange: '#F58A35',
  teal: '#2FBFB4',
  grape: '#7B3FA8',
  basalt: '#544E6B',
};

export type Paint = keyof typeof PAINTS | `#${string}`;

/** A filled path, or a line where it has a width. */
export type Mark<Colour = Paint> = [paint: Colour, path: string, lineWidth?: number];

/** Marks from the back to the front. Whatever stands on the ground has its foot at the origin. */
export type Drawing = Mark[];

export type Spot = [x: number, y: number, size: number];

/** Reads "x,y,size x,y,size …". */
export const spotsOf = (list: string) =>
  list.split(' ').map((spot) => spot.split(',').map(Number) as [...Spot, ...number[]]);

/** Takes "x,y,radius" for each disc, and a fourth number for the height of an oval. */
export const discs = (list: string) =>
  spotsOf(list)
    .map(
      ([x, y, r, ry = r]) =>
        `M${x - r} ${y}a${r} ${ry} 0 1 1 ${2 * r} 0a${r} ${ry} 0 1 1 ${-2 * r} 0`,
    )
    .join('');

/** Takes "left,top,width,height" for each box. */
export const boxes = (list: string) =>
  spotsOf(list)
    .map(([x, y, width, height = width]) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');

/** Takes "x,y,radius" for each four-pointed star. */
export const sparkles = (list: string) =>
  spotsOf(list)
    .map(([x, y, r]) => {
      const bend = `Q${x} ${y} `;
      return `M${x} ${y - r}${bend}${x + r} ${y}${bend}${x} ${y + r}${bend}${x - r} ${y}${bend}${x} ${y - r}`;
    })
    .join('');
