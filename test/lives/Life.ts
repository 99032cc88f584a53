import { brokenInvariants } from '@/game/counting/invariants';
import { passOverOf } from '@/game/days/passOver';
import { MINUTE } from '@/game/time/calendar';

import { equip } from './equip';
import { Audit } from './oracle/Audit';
import { Witness } from './oracle/Witness';
import { HOME } from './script';
import { createMemoryStorage } from '../standins/memoryStorage';
import { settle } from '../support/TestPhone';

const GOAL = 3000;
/** An audit costs more than an event. Counts never fall, so a doubling waits for the next. */
const VISITS_BETWEEN_AUDITS = 4;

/** Plays a script on the app, and tells the oracle what the walker did. Each event is a method. */
export class Life {
  script;
  audit = new Audit(GOAL);
  phones = [];
  /** The oracle's side of the install that is now on each phone. */
  witnesses = [];
  backups = [];
  zone = HOME;
  clockError = 0;
  visits = 0;

  constructor(script) {
    this.script = script;
  }

  /** Throws at the first thing that is wrong. Otherwise gives the allowances that were needed. */
  async play() {
    try {
      for (const event of this.script.events) {
        jest.setSystemTime(event.at + this.clockError);
        await this[event.type](event);
        expect(brokenInvariants(this.phone.state.walker)).toEqual([]);
      }
      return this.audit.close(this.witness, this.shownBy(this.phone));
    } finally {
      this.phones.forEach((phone) => phone.kill());
      jest.clearAllTimers();
    }
  }

  get phone() {
    return this.phones.at(-1);
  }

  get witness() {
    return this.witnesses.at(-1);
  }

  get look() {
    return { at: Date.now() - this.clockError, shown: Date.now(), zone: this.zone };
  }

  shownBy({ days, today, game }) {
    return {
      days: days.map((day) => ({ ...day, passOver: passOverOf(day) })),
      today: today.date,
      streak: game.streak,
      lifetime: game.lifetime,
    };
  }

  async open({ phone: index = this.phone.index, fault = null, ...visit }, deed = async () => {}) {
    const [phone, witness] = [this.phones[index], this.witnesses[index]];
    // The native modules answer from one phone at a time.
    this.phones.forEach((other) => other !== phone && other.kill());
    phone.sensors.fault = fault;
    await witness.opens(this.look, () => phone.open());
    await deed(phone, witness);
    await settle();
    if (++this.visits % VISITS_BETWEEN_AUDITS === 0 && fault !== 'hang')
      this.audit.check(witness, this.shownBy(phone));
    if (visit.stay) await this.stay(phone, witness, visit.stay);
    phone.background();
    await settle();
    if (visit.exit !== 'background') phone.kill();
    phone.sensors.fault = null;
  }

  async stay(phone, witness, length) {
    for (let left = length; left > 0; left -= MINUTE) {
      // The live sensor reports a minute's last step before any timer that is due with it.
      for (let quarter = 1; quarter <= 4; quarter++) {
        jest.advanceTimersByTime(MINUTE / 4 - Number(quarter === 4));
        await settle();
      }
      jest.setSystemTime(Date.now() + 1);
      phone.sensors.deliver();
      jest.setSystemTime(Date.now() - 1);
      jest.advanceTimersByTime(1);
      await settle();
    }
    witness.staysUntil(this.look);
  }

  async wake({ fault = null, isLocked = false }) {
    const { sensors, health } = this.phone;
    [sensors.fault, health.isLocked] = [fault, isLocked];
    await this.witness.wakes(this.look, () => this.phone.wake());
    [sensors.fault, health.isLocked] = [null, false];
  }

  async install({ at, phone: index, begins }) {
    this.phone?.kill();
    const phone = (this.phones[index] ??= equip(this.script, index, this.zone));
    phone.storage = createMemoryStorage();
    phone.wakes.tasks.clear();
    phone.health.timesAsked = 0;
    Object.assign(phone.sensors, { installId: `install at ${at}`, recordingSince: null });

    const witness = (this.witnesses[index] = new Witness(phone, this.script.minutes, this.look));
    await witness.opens(this.look, () =>
      begins === 'restoring' ? phone.open() : phone.onboard({ dailyGoal: GOAL }),
    );
    if (begins === 'restoring') await this.restoreFile();
    if (begins === 'acceptingEarlierSteps' && phone.state.earlier) {
      await phone.engine.earlierSteps.accept();
      witness.acceptsEarlierSteps();
    }
    await settle();
    phone.kill();
  }

  backUp(event) {
    return this.open(event, async (phone, witness) => {
      const { isForMove } = event;
      this.backups.push({ text: await phone.backUp(), facts: witness.backsUp(), isForMove });
    });
  }

  restore(event) {
    return this.open(event, () => this.backups.length > 0 && this.restoreFile(event.file));
  }

  /** Restores any one of the files so far, or else the one that was made for this move. */
  async restoreFile(file = null) {
    const { text, facts } =
      file === null
        ? this.backups.findLast(({ isForMove }) => isForMove)
        : this.backups[file % this.backups.length];
    expect(await this.phone.restore(text)).toMatchObject({ ok: true });
    this.witness.restores(facts);
    this.audit.check(this.witness, this.shownBy(this.phone));
  }

  boost(event) {
    return this.open(event, async ({ engine }, witness) => {
      if ((await engine.rewards.boost()) === 'completed') witness.boosts();
    });
  }

  turnHealthOn(event) {
    return this.open(event, async ({ engine }, witness) => {
      if (witness.isHealthOn) return;
      await engine.health.turnOn();
      witness.turnsHealthOn();
    });
  }

  turnHealthOff(event) {
    return this.open(event, async ({ engine }, witness) => {
      await engine.health.turnOff();
      witness.isHealthOn = false;
    });
  }

  limitHealth({ at, reach }) {
    this.phone.health.readableFrom = reach === null ? -Infinity : at - reach;
  }

  land({ zone }) {
    for (const each of [this, ...this.phones]) each.zone = zone;
  }

  setClock({ error }) {
    const by = error - this.clockError;
    this.phones.forEach(({ sensors }) => sensors.moveClock(by));
    this.clockError = error;
  }

  reboot() {
    this.phone.reboot();
  }

  dropRecorder() {
    this.phone.sensors.recordingSince = null;
  }
}
