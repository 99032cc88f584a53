import { createPhone } from '@/services/phone';
import { createEngine } from '@/stores/engine';
import { memoizeLast } from '@/utils/memoizeLast';

/** The screens and the background sync may run in one runtime, and then must share one writer. */
export const deviceEngine = memoizeLast(() => createEngine(createPhone()));
