import { minutesFromPoints } from '@/game/counting/minutes';
import { HOUR } from '@/game/time/calendar';
import type { StepRecorder } from '@/modules/step-recorder';
import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';

import type { StepHistory } from './StepSource';

const RECORDER_DAYS = 10;
/** Asking for more than the range brings in whole any point that crosses one of its ends. */
const MARGIN = HOUR;

/** History over Android's Recording API. Without the module, there is none. */
export function recorderHistory(recorder: StepRecorder | null): StepHistory {
  async function readPoints({ from, to }: TimeRange): Promise<StepPoint[]> {
    if (!recorder) throw new Error('This phone keeps no step history');
    const recorded = await recorder.readPoints(from - MARGIN, to + MARGIN);
    return recorded
      .map(({ start, end, steps }) => ({ from: Math.min(start, end - 1), to: end, steps }))
      .filter((point) => point.steps > 0 && point.to > from && point.from < to)
      .sort((a, b) => a.from - b.from);
  }

  return {
    historyDays: async () => ((await recorder?.isAvailable()) ? RECORDER_DAYS : 0),
    startRecording: async () => recorder?.start(),
    stopRecording: async () => recorder?.stop(),
    readRange: (edges) => readPoints({ from: Math.min(...edges), to: Math.max(...edges) }),
    readMinutes: async (query) => minutesFromPoints(await readPoints(query), query),
  };
}
