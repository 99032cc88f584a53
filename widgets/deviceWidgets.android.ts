import { createElement } from 'react';
import { TurboModuleRegistry } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { Widgets } from '@/services/widgets';
import { inBothSchemes } from '@/styles/widgets';

import { StepsWidget } from './android/StepsWidget';
import names from './names.json';

const androidWidgets: Widgets = {
  async show(content, time) {
    const renderWidget = ({ width, height }: WidgetInfo) =>
      inBothSchemes((scheme) =>
        createElement(StepsWidget, { content, time, width, height, scheme }),
      );
    await Promise.all(
      Object.values(names.android).map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget }),
      ),
    );
  },
  offer: () => requestPinWidget({ widgetName: names.android.wide }),
};

export const loadWidgets = () =>
  TurboModuleRegistry.get('AndroidWidget') ? androidWidgets : undefined;

/** A wake ends by drawing every widget, so it serves the half hour, midnight, a tap and a new size. */
export const defineWidgetUpdate = (wake: () => Promise<unknown>) =>
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await wake();
  });
