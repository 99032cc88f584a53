import { AppRegistry, NativeModules, Platform } from 'react-native';

import { MINUTE, endOfDate, dateAt } from '@/game/time/calendar';

const SIZES = { Small: { width: 158, height: 170 }, Wide: { width: 340, height: 170 } };

const everyNode = (node) => [node, ...(node.children ?? []).flatMap(everyNode)];

/** Throws where the library's Java would, which it then swallows. */
function checkDrawable(tree) {
  for (const { type, props } of everyNode(tree)) {
    const colours = [props.color, props.backgroundColor].filter(Boolean);
    if (colours.some((colour) => !/^#([\da-f]{6}|[\da-f]{8})$/i.test(colour))) {
      throw new Error('Unknown color');
    }
    if (type === 'ListWidget' || /NaN|undefined|null|Infinity/.test(JSON.stringify(props))) {
      throw new Error(`Cannot draw this ${type}`);
    }
  }
}

let current: FakeLauncher;
let headlessTask;

/** Loads the shipped adapter, over the real library, as an Android phone would. */
export function loadAndroidAdapter() {
  Platform.OS = 'android';
  NativeModules.AndroidWidget = new Proxy({}, { get: (_, name) => current?.module[name] });
  AppRegistry.registerHeadlessTask = (_, provide) => (headlessTask = provide());
  return jest.requireActual('@/widgets/deviceWidgets.android');
}

/** Android's launcher, and the patched native side of react-native-android-widget. */
export class FakeLauncher {
  placed = [];
  pictures = new Map();
  updates = 0;
  canPin = true;
  offered = [];
  alarmAt = Infinity;
  zone;

  constructor(zone) {
    this.zone = zone;
    current = this;
  }

  module = {
    getWidgetInfo: async (name) => this.placed.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (config, _name, widgetId) => {
      try {
        [config.light, config.dark].forEach(checkDrawable);
      } catch {
        return;
      }
      if (widgetId === 1) this.updates++;
      this.pictures.set(widgetId, config);
      this.alarmAt = endOfDate(dateAt(Date.now(), this.zone()), this.zone()) + MINUTE;
    },
    requestPinWidget: async (name) => this.canPin && this.offered.push(name) > 0,
  };

  place(widgetName, size = SIZES[widgetName]) {
    const widgetId = this.placed.length + 1;
    this.placed.push({ widgetName, widgetId, ...size });
    return widgetId;
  }

  runTask = (widgetAction, more = {}) => headlessTask({ ...this.placed[0], widgetAction, ...more });

  nodes = (widgetId = 1, scheme = 'light') => everyNode(this.pictures.get(widgetId)[scheme]);

  read(widgetId = 1) {
    const props = this.nodes(widgetId).map((node) => node.props);
    return {
      texts: props.flatMap(({ text }) => text ?? []),
      spoken: props[0].accessibilityLabel,
      link: props[0].clickAction === 'OPEN_URI' && props[0].clickActionData.uri,
    };
  }
}
