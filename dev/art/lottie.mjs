// Writes the three bursts as Lottie files. The same numbers come out on every run.
import { mkdirSync, writeFileSync } from 'node:fs';

const SIZE = 400;
const MINT = [0.37, 1, 0.68];
const LEMON = [1, 0.89, 0.33];
const PINK = [1, 0.61, 0.97];
const VIOLET = [0.55, 0.49, 0.85];
const GOLD = [1, 0.77, 0.19];

const BURSTS = {
  burst: { pieces: 22, waves: 1, frames: 48, starEvery: 0, colours: [MINT, LEMON, PINK, VIOLET] },
  confetti: {
    pieces: 40,
    waves: 2,
    frames: 66,
    starEvery: 7,
    colours: [MINT, LEMON, PINK, VIOLET, GOLD],
  },
  starfall: {
    pieces: 54,
    waves: 3,
    frames: 78,
    starEvery: 2,
    colours: [GOLD, LEMON, PINK, GOLD, MINT],
  },
};
const FRAMES_BETWEEN_WAVES = 14;

/** Evenly scattered values from 0 to 1. */
const scatter = (index, step) => (index * step) % 1;

const fixed = (k) => ({ a: 0, k });
const moving = (...keys) => ({
  a: 1,
  k: keys.map(([t, s], index) => ({
    t: Math.round(t),
    s: s.map(Math.round),
    o: index === 0 ? { x: 0.1, y: 0.7 } : { x: 0.4, y: 0.1 },
    i: index === 0 ? { x: 0.4, y: 0.96 } : { x: 0.8, y: 0.7 },
  })),
});

const STRIP = { ty: 'rc', d: 1, p: fixed([0, 0]), s: fixed([8, 14]), r: fixed(2) };
const STAR = {
  ty: 'sr',
  sy: 1,
  d: 1,
  pt: fixed(5),
  p: fixed([0, 0]),
  r: fixed(0),
  or: fixed(10),
  ir: fixed(4.5),
  os: fixed(0),
  is: fixed(0),
};

function piece(index, { waves, frames, starEvery, colours }) {
  const angle = scatter(index, 0.618) * 2 * Math.PI;
  const reach = 105 + scatter(index, 0.414) * 80;
  const x = SIZE / 2 + Math.cos(angle) * reach;
  const y = SIZE / 2 - 18 + Math.sin(angle) * reach * 0.88;
  const start = (index % waves) * FRAMES_BETWEEN_WAVES;
  const end = start + frames;
  return {
    ty: 4,
    ind: index + 1,
    ip: start,
    op: end,
    st: 0,
    ks: {
      a: fixed([0, 0, 0]),
      s: fixed([100, 100, 100]),
      p: moving([start, [SIZE / 2, SIZE / 2, 0]], [start + 18, [x, y, 0]], [end, [x, y + 44, 0]]),
      r: moving([start, [0]], [end, [(scatter(index, 0.732) - 0.5) * 1100]]),
      o: moving([start, [100]], [end - 14, [100]], [end, [0]]),
    },
    shapes: [
      starEvery && index % starEvery === 0 ? STAR : STRIP,
      { ty: 'fl', c: fixed([...colours[index % colours.length], 1]), o: fixed(100), r: 1 },
    ],
  };
}

mkdirSync('assets/lottie', { recursive: true });
for (const [name, burst] of Object.entries(BURSTS)) {
  const layers = Array.from({ length: burst.pieces }, (_, index) => piece(index, burst));
  const op = Math.max(...layers.map((layer) => layer.op));
  const animation = {
    v: '5.7.0',
    nm: name,
    fr: 30,
    ip: 0,
    op,
    w: SIZE,
    h: SIZE,
    assets: [],
    layers,
  };
  writeFileSync(`assets/lottie/${name}.json`, `${JSON.stringify(animation)}\n`);
}
