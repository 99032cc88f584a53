import * as fc from 'fast-check';

import { HOUR } from '@/game/time/calendar';

import { Life } from './Life';
import { lives } from './draw';
import { ALLOWANCES } from './oracle/allowances';
import { scriptOf } from './script';
import { SEED, seeded } from '../support/lives';

const LIVES = Number(process.env.LIVES ?? 35);

jest.setTimeout(HOUR);

function report(outcomes) {
  const count = (when, name) => outcomes.filter((needed) => needed[when].includes(name)).length;
  const rows = ALLOWANCES.map(
    (name) =>
      `${name}: ${count('ever', name)} at some audit, ${count('atTheEnd', name)} at the end`,
  );
  const exact = outcomes.filter(({ atTheEnd }) => atTheEnd.length === 0).length;
  const title = `Seed ${SEED}: ${outcomes.length} lives, ${exact} exact at the end. Lives that needed`;
  process.stdout.write(`${[title, ...rows].join('\n  ')}\n`);
}

test(`in ${LIVES} lives, no step is lost or doubled, and streaks end where the rules say`, async () => {
  const outcomes = [];
  const holds = fc.asyncProperty(lives, async (drawn) => {
    outcomes.push(await new Life(scriptOf(drawn)).play());
  });
  await fc.assert(holds, { ...seeded(LIVES), unbiased: true });
  report(outcomes);
});
