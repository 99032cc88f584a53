import { MINUTE } from '@/game/time/calendar';

import { holds } from './time';

/** The time of the points that a minute lies in, on a phone that records on a grid. */
export function pointAround({ shown }, { length, offset }) {
  const edge = (instant, round) => round((instant - offset) / length) * length + offset;
  return { from: edge(shown, Math.floor), to: edge(shown + MINUTE, Math.ceil) };
}

/** What a source can tell, going by the fakes' true state, and what the design asks of it. */
export class Source {
  facts;
  hardware;
  minutes;
  answeredAt = -Infinity;

  constructor(facts, hardware, minutes) {
    this.facts = facts;
    this.hardware = hardware;
    this.minutes = minutes;
  }

  get now() {
    return this.facts.lastLook;
  }

  /** From so long before the last answer, but never from before the start. */
  asked(reach) {
    const { start, falls } = this.facts;
    const fallenTo = falls.filter(({ isUndone }) => !isUndone).map(({ to }) => to.shown);
    const from = Math.max(Math.min(start, ...fallenTo), this.answeredAt - reach);
    return { from, to: this.now.shown };
  }

  tell(name, minute, { doubt = null, lump = null, point = null, isLimited = false }) {
    const { facts } = this;
    if (minute.at >= this.now.at || Math.max(minute.at, minute.shown) < facts.start) return;
    const boost = facts.boosts.find(
      (each) => holds(each, minute.shown) && each.error === minute.shown - minute.at,
    );
    const isBoostCut = minute.shown >= boost?.cutAt;
    facts.tell(name, minute, {
      doubt,
      boost,
      isBoostCut,
      lump,
      point,
      isLimited,
      toldAt: this.now.at,
      install: facts.firstLook.at,
    });
  }
}
