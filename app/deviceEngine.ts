import { createPhone } from '@/services/phone';
import { createEngine } from '@/stores/engine';
import { memoizeLast } from '@/utils/memoizeLast';
import { loadWidgets } from '@/widgets/deviceWidgets';

/** The screens, a wake and a widget's update may run in one runtime, and then must share one writer. */
export const deviceEngine = memoizeLast(() =>
  createEngine({ ...createPhone(), widgets: loadWidgets() }),
);
