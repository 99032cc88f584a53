// Writes config/constellations.json from the data of d3-celestial 0.7 (BSD-3-Clause, Olaf Frohn).
// docs/night-sky.md has the commands and the table's format.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ORDER } from './order.mjs';

const LONGER_SIDE = 199;
const RADIANS = Math.PI / 180;
/** Nearer than this, a point of a line is that star, and a double star is one. */
const SAME_STAR = Math.cos(0.05 * RADIANS);

/** Mira is too often faint for the catalogue of bright stars, but Cetus is drawn through it. */
const MIRA = { id: 10826, properties: { mag: 3.5 }, geometry: { coordinates: [34.8366, -2.9776] } };
const IAU_NAMES = { 3179: 'Schedar', [MIRA.id]: 'Mira' };

const folder = process.argv[2];
if (!folder) throw new Error('Name the data folder of an unpacked d3-celestial.');
const read = (name) => JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8'));

const dot = (a, b) => a.reduce((total, value, axis) => total + value * b[axis], 0);

function directionOf([longitude, latitude]) {
  const [lon, lat] = [longitude * RADIANS, latitude * RADIANS];
  return [Math.cos(lat) * Math.cos(lon), Math.cos(lat) * Math.sin(lon), Math.sin(lat)];
}

const names = read('starnames');
const figures = read('constellations.lines').features;
const titles = read('constellations').features;
const brightestFirst = [...read('stars.6').features, MIRA]
  .map(({ id, properties, geometry }) => ({
    name: IAU_NAMES[id] ?? names[id]?.name,
    magnitude: Number(properties.mag),
    direction: directionOf(geometry.coordinates),
  }))
  .sort((a, b) => a.magnitude - b.magnitude);

function starAt(point) {
  const direction = directionOf(point);
  const star = brightestFirst.find((each) => dot(each.direction, direction) > SAME_STAR);
  if (!star) throw new Error(`No star at ${point}`);
  return star;
}

/** Each star joins one lit before it wherever it can, so that the figure grows in one piece. */
function inLightingOrder(lines) {
  const waiting = new Set(lines.flat());
  const lit = [];
  const joinsLit = (star) =>
    lines.some((line) =>
      line.some((each, at) => each === star && [-1, 1].some((by) => lit.includes(line[at + by]))),
    );
  while (waiting.size > 0) {
    lit.push([...waiting].find(joinsLit) ?? [...waiting][0]);
    waiting.delete(lit.at(-1));
  }
  return lit;
}

/**
 * A stereographic view centred on the figure, which keeps its shape at the poles and across ±180°.
 * North is up and, as seen from the ground, east is on the left.
 */
function project(stars) {
  const [x, y, z] = [0, 1, 2].map((axis) =>
    stars.reduce((total, { direction }) => total + direction[axis], 0),
  );
  const [lon, lat] = [Math.atan2(y, x) / RADIANS, Math.atan2(z, Math.hypot(x, y)) / RADIANS];
  const [centre, east, north] = [
    [lon, lat],
    [lon + 90, 0],
    [lon, lat + 90],
  ].map(directionOf);
  const [xs, ys] = [east, north].map((axis) => {
    const along = stars.map(
      ({ direction }) => -dot(direction, axis) / (1 + dot(direction, centre)),
    );
    return along.map((value) => value - Math.min(...along));
  });
  const scale = LONGER_SIDE / Math.max(...xs, ...ys);
  return stars.map((_, index) => [xs[index], ys[index]].map((value) => Math.round(value * scale)));
}

/** Each pair of joined stars once, though a line may go back over itself. */
function linksOf(lines) {
  const pairs = lines.flatMap((line) => line.slice(1).map((star, at) => [line[at], star]));
  const links = pairs.filter(([a, b]) => a !== b).map((pair) => String(pair.sort((a, b) => a - b)));
  return [...new Set(links)];
}

function rowOf([id, depicts]) {
  // Serpens comes in two parts, each under the name of its half.
  const lines = figures
    .filter((figure) => figure.id === id)
    .flatMap(({ geometry }) => geometry.coordinates.map((line) => line.map(starAt)));
  const name = titles.find((title) => title.id === id).properties.name.replace(' Caput', '');
  const stars = inLightingOrder(lines);
  const ownsName = (star) =>
    star.name &&
    !stars.some((other) => other.name === star.name && other.magnitude < star.magnitude);
  const describe = (point, index) => {
    const star = stars[index];
    const magnitude = Math.max(0, Math.round(star.magnitude));
    return [...point, magnitude, ...(ownsName(star) ? [star.name] : [])];
  };
  return {
    name: name.replace('Corona Austrina', 'Corona Australis'),
    depicts,
    size: stars.length,
    stars: project(stars).map(describe).join(';'),
    links: linksOf(lines.map((line) => line.map((star) => stars.indexOf(star)))).join(';'),
  };
}

writeFileSync('config/constellations.json', `${JSON.stringify(ORDER.map(rowOf), null, 2)}\n`);
