import { dateAt } from '@/game/time/calendar';
import { widgetAt } from '@/game/widget/widgetAt';
import { stepsBetween } from '@/test/standins/stepLog';
import { entriesFromNow } from '@/test/standins/widgetExtension';
import { pagesOf } from '@/widgets/ios/pages';

import { phone, phoneState } from '../demoPhone';

export const phoneTime = () => ({ now: phone.clock.now(), zone: phone.clock.zone() });

/** What an iPhone's extension would give its layout if it were reloaded now. */
export function extensionProps() {
  const { widget, motion, walks } = phoneState.getState();
  const time = phoneTime();
  const [entry] = entriesFromNow(pagesOf(widget, dateAt(time.now, time.zone)), time, {
    isDenied: motion === 'denied',
    countSteps: ({ from, to }) => (motion === 'granted' ? stepsBetween(walks, from, to) : null),
  });
  return entry?.props ?? {};
}

/** Null where a widget has no figures. */
export function widget() {
  const { widget: content, model } = phoneState.getState();
  if (typeof content === 'string') return null;
  const { goal, streak, level, ...figures } = widgetAt(content, phoneTime());
  const shown = model === 'iphone' ? extensionProps() : figures;
  return 'steps' in shown ? { steps: shown.steps, goal, streak, level } : null;
}
