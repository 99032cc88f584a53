import { SECOND } from '@/game/time/calendar';

import { FakeLauncher, loadAndroidAdapter } from '../fakes/FakeLauncher';
import { FakeWidgetKit, loadIosAdapter } from '../fakes/FakeWidgetKit';
import { TestPhone, runTimers, settle } from '../support/TestPhone';

const ADAPTERS = { ios: loadIosAdapter(), android: loadAndroidAdapter() };

const numberIn = (text) => (text === undefined ? null : Number(text.replace(/\D/g, '')));

/** A phone with a wide widget on its home screen. */
export class WidgetPhone extends TestPhone {
  host;

  constructor(...args) {
    super(...args);
    const zone = () => this.zone;
    this.host = this.isIos ? new FakeWidgetKit(this.sensors, zone) : new FakeLauncher(zone);
    this.host.place?.('Wide');
    const adapter = ADAPTERS[this.isIos ? 'ios' : 'android'];
    this.widgets = adapter.loadWidgets();
    adapter.defineWidgetUpdate(() => this.engine.wake());
  }

  get isIos() {
    return this.sensors.kind === 'ios';
  }

  async leave() {
    this.background();
    await settle();
    this.kill();
  }

  /** Android's headless task, in the app's runtime if that is still alive. */
  async runTask(action, more = {}) {
    if (!this.stop) {
      this.createEngine();
      this.sensors.inForeground = false;
    }
    let isOver = false;
    void this.host.runTask(action, more).then(() => (isOver = true));
    await settle();
    for (let seconds = 0; seconds < 30 && !isOver; seconds++) await runTimers(SECOND);
  }

  /** The update that the system gives a widget now and then. */
  async updateWidget(when = Date.now()) {
    await this.waitUntil(when);
    await (this.isIos ? this.host.reload() : this.runTask('WIDGET_UPDATE'));
  }

  /** Lets time pass with no update but that of Android's alarm. */
  async sleepUntil(when) {
    while (this.host.alarmAt <= this.instant(when)) await this.updateWidget(this.host.alarmAt);
    await this.waitUntil(when);
  }

  /** The figures as they are drawn, or the words that stand in their place. */
  get widget() {
    const { texts } = this.host.read();
    if (texts.length === 1) return texts[0];
    const find = (pattern) =>
      texts
        .join('\n')
        .replace(/[\u202f\u00a0]/g, ' ')
        .match(pattern)?.[0];
    return {
      steps: numberIn(texts[0]),
      goal: numberIn(find(/^of .+$/m)),
      streak: numberIn(find(/^\d+ days?$/m)),
      time: new Date(`2000-01-01 ${find(/\d+:\d\d( [AP]M)?/)}`).toTimeString().slice(0, 5),
    };
  }

  /** What the widget showed, and what Home shows when it is tapped. */
  async tapWidget() {
    const { steps } = this.widget;
    await this.open();
    return { widget: steps, home: this.today.steps };
  }
}
