import { requireOptionalNativeModule } from 'expo';
import { createWidget } from 'expo-widgets';

import { dateAt } from '@/game/time/calendar';
import type { Widgets } from '@/services/widgets';
import { memoizeLast } from '@/utils/memoizeLast';

import { layout } from './ios/layout';
import { pagesOf } from './ios/pages';
import names from './names.json';

// The extension never starts the app. It asks the pedometer itself.
export { defineWidgetUpdate } from './noWidgets';

const widget = memoizeLast(() => createWidget(names.ios, layout));

const iosWidgets: Widgets = {
  // The patched extension gives each page its time, by the zone that the phone is then in.
  async show(content, { now, zone }) {
    const pages = pagesOf(content, dateAt(now, zone));
    widget().updateTimeline(pages.map((props) => ({ date: new Date(now), props })));
  },
};

export const loadWidgets = () =>
  requireOptionalNativeModule('ExpoWidgets') ? iosWidgets : undefined;
