import { HOUR } from '@/game/time/calendar';
import { rangeOf } from '@/game/time/ranges';
import type { StepRecorder } from '@/modules/step-recorder';
import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import { hasCode } from '@/utils/errorCode';

import { NotRecordingError, type StepSource } from './StepSource';
import { soundCount } from './counts';

/** The `code` with which `readPoints` rejects when nothing is being recorded. */
const NOT_SUBSCRIBED = 'ERR_NOT_SUBSCRIBED';
const RECORDER_DAYS = 10;
/** Asking for more than the range brings in whole any point that crosses one of its ends. */
const MARGIN = HOUR;

/** What the Android module adds to the live sensor: the Recording API, and the count since boot. */
export function androidSteps(module: StepRecorder): Partial<StepSource> {
  async function readPoints({ from, to }: TimeRange): Promise<StepPoint[]> {
    const recorded = await module.readPoints(from - MARGIN, to + MARGIN).catch((error: unknown) => {
      throw hasCode(error, NOT_SUBSCRIBED) ? new NotRecordingError() : error;
    });
    return recorded
      .map(({ start, end, steps }) => ({
        from: Math.round(Math.min(start, end - 1)),
        to: Math.round(end),
        steps: soundCount(steps),
      }))
      .filter((point) => point.steps > 0 && point.to > from && point.from < to)
      .sort((a, b) => a.from - b.from);
  }

  return {
    history: {
      days: RECORDER_DAYS,
      readRanges: async (ranges) => (ranges.length > 0 ? readPoints(rangeOf(ranges)) : []),
      readMinutes: readPoints,
    },
    recorder: {
      async isAvailable() {
        const status = await module.status();
        if (status === 'updating') throw new Error('Google Play services is updating');
        return status === 'ready';
      },
      start: () => module.start(),
      async stop() {
        if ((await module.status()) === 'ready') await module.stop();
      },
    },
    async readCounter() {
      const reading = await module.readCounter();
      if (!reading || !(reading.steps >= 0)) throw new Error('The step counter gave no count');
      return { ...reading, steps: Math.round(reading.steps) };
    },
    readDevice: () => module.readDevice(),
  };
}
