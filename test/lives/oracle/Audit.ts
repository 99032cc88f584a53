import { DAY } from '@/game/time/calendar';

import { ALLOWANCES, granting } from './allowances';
import { claimsOf } from './claims';
import { wrongCounts } from './steps';
import { doubtfulVerdicts, wrongStreaks } from './streak';
import { dateAt, dateOf, nameOf } from './time';

/** Leaves out, by halves, every one of some allowances that can be done without. */
function fewestOf(names, passesWith) {
  if (names.length === 0 || passesWith([])) return [];
  if (names.length === 1) return names;
  const middle = Math.floor(names.length / 2);
  const [front, back] = [names.slice(0, middle), names.slice(middle)];
  const ofFront = fewestOf(front, (some) => passesWith([...some, ...back]));
  return [...ofFront, ...fewestOf(back, (some) => passesWith([...ofFront, ...some]))];
}

/** The date that steps now go to, at the earliest, if a wrong clock has logged this time before. */
function earliestLoggedDate(facts) {
  const { shown, zone } = facts.lastLook;
  const zones = facts.isRelived({ from: shown, to: shown + 1 }) ? facts.zones : [zone];
  return Math.min(...zones.map((each) => dateAt(shown, each)));
}

/** Holds what the app shows against the facts, and keeps note of the allowances that it takes. */
export class Audit {
  goal;
  needed = [];

  constructor(goal) {
    this.goal = goal;
  }

  /** Gives a function from some allowances to the problems that are left with them. */
  examine({ facts, phone }, shown) {
    const days = new Map(shown.days.map((day) => [Date.parse(day.date) / DAY, day]));
    const app = { ...shown, days };
    const today = dateOf(facts.lastLook);
    const claims = claimsOf(facts);
    const verdicts = doubtfulVerdicts(app, facts, claims(granting(ALLOWANCES)), this.goal);
    const wrongToday =
      app.today === nameOf(today) ? [] : [`Today: ${app.today}, not ${nameOf(today)}`];
    // A day that waits for the phone's answer cannot end a streak yet, nor one that still takes steps.
    const [byPhone, byLog] = [today, earliestLoggedDate(facts)].map((waitsFrom) =>
      phone.hasAnswered ? wrongStreaks(app, today, this.goal, waitsFrom) : [],
    );

    return (allowances) => {
      const allows = granting(allowances);
      return wrongToday.concat(
        allows.loggedZone && byLog.length === 0 ? [] : byPhone,
        wrongCounts(claims(allows), app, allows),
        verdicts.flatMap(({ problem, unless }) =>
          unless.some((name) => allows[name]) ? [] : problem,
        ),
      );
    };
  }

  /** Throws if no allowances will do. */
  check(witness, app) {
    const problemsWith = this.examine(witness, app);
    const passesWith = (allowances) => problemsWith(allowances).length === 0;
    if (passesWith(this.needed)) return passesWith;
    const problems = problemsWith(ALLOWANCES);
    if (problems.length > 0) {
      const when = new Date(witness.facts.lastLook.at).toISOString();
      throw new Error([`At ${when}`, ...problems].join('\n'));
    }
    const others = ALLOWANCES.filter((name) => !this.needed.includes(name));
    this.needed.push(...fewestOf(others, (more) => passesWith([...this.needed, ...more])));
    return passesWith;
  }

  close(witness, app) {
    const passesWith = this.check(witness, app);
    return { ever: this.needed, atTheEnd: fewestOf(this.needed, passesWith) };
  }
}
