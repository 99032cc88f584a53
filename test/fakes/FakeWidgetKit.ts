import { stepsBetween } from '../standins/stepLog';
import { runLayout } from '../standins/swiftUi';
import { entriesFromNow } from '../standins/widgetExtension';

const everyView = (view) => [view, ...view.children.filter(({ type }) => type).flatMap(everyView)];

const isPropertyList = (value) =>
  value !== null &&
  value !== undefined &&
  (typeof value !== 'object' || Object.values(value).every(isPropertyList));

let current: FakeWidgetKit;
let storedLayout;

class Widget {
  constructor(_name, layout) {
    if (typeof layout !== 'string') throw new Error('The 2nd argument cannot be cast to String');
    storedLayout = layout;
  }

  updateTimeline(entries) {
    if (isPropertyList(entries)) current.pages = entries.map(({ props }) => props);
    current.updates++;
    current.reload();
  }
}

/** Loads the shipped adapter, over the real library. */
export function loadIosAdapter() {
  const core = jest.requireMock('expo-modules-core');
  for (const call of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const others = core[call];
    core[call] = (name) => (name === 'ExpoWidgets' ? { Widget } : others(name));
  }
  // The layout's imports exist only in the extension.
  jest.doMock('@expo/ui/swift-ui', () => ({}));
  jest.doMock('@expo/ui/swift-ui/modifiers', () => ({}));
  return jest.requireActual('@/widgets/deviceWidgets.ios');
}

/** WidgetKit, and the patched native side of expo-widgets. */
export class FakeWidgetKit {
  pages = [];
  entries = [];
  updates = 0;
  sensors;
  zone;

  constructor(sensors, zone) {
    this.sensors = sensors;
    this.zone = zone;
    current = this;
  }

  reload() {
    const { permission, fault, walks, lag } = this.sensors;
    this.entries = entriesFromNow(
      this.pages,
      { now: Date.now(), zone: this.zone() },
      {
        isDenied: permission.status === 'denied',
        countSteps: ({ from, to }) =>
          fault ? null : stepsBetween(walks, from, Math.min(to, Date.now() - lag)),
      },
    );
  }

  views(widgetFamily = 'systemMedium', environment = {}) {
    const { props } = this.entries.findLast(({ date }) => date <= Date.now());
    return everyView(runLayout(storedLayout, props, { widgetFamily, ...environment }));
  }

  read(family = undefined) {
    const views = this.views(family);
    const modifier = (wanted) =>
      views.flatMap(({ modifiers }) => modifiers).find(({ name }) => name === wanted)?.value;
    const time = { timeStyle: 'short', timeZone: this.zone() };
    const texts = views
      .filter(({ type }) => type === 'Text')
      .map(({ props, children }) => props.date?.toLocaleTimeString('en-US', time) ?? children[0]);
    return {
      texts,
      spoken: modifier('accessibilityLabel') ?? texts[0],
      link: modifier('widgetURL'),
    };
  }
}
