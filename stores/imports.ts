import { addToDiary, removeImportedDays } from '@/game/days/diary';
import { possibleDays, timeBeforeFirstDay } from '@/game/importing/healthDays';
import { planImport, type ImportPlan } from '@/game/importing/planImport';
import { readDaysFile, type TextFile } from '@/game/importing/readDaysFile';
import { earlierHistoryOf } from '@/game/stats/earlierHistory';
import { MINUTE } from '@/game/time/calendar';
import { fitsInStorage } from '@/repositories/collections';
import type { Phone } from '@/services/phone';
import type { DiarySource } from '@/types/diary';
import type { Answers, FileRefusal, FoundDays, Question } from '@/types/importing';
import type { Walker } from '@/types/walker';
import { withDeadline } from '@/utils/deadline';

import type { Records } from './records';

export const LARGEST_IMPORT_MB = 10;
/** Health takes a while to add up years of samples. */
const HEALTH_PATIENCE = 2 * MINUTE;

type PhoneRefusal =
  | 'tooLarge'
  | 'fileFailed'
  | 'healthFailed'
  | 'healthRefused'
  | 'healthEmpty'
  | 'storageUnread'
  | 'tooMuch'
  | 'unsaved';

export type ImportRefusal = { kind: 'refused' } & (FileRefusal | { cause: PhoneRefusal });

/** Days that are found, and not yet added. */
export interface ImportOffer extends FoundDays {
  kind: 'offer';
  source: DiarySource;
  plan: ImportPlan;
}

export type ImportStage =
  | ImportOffer
  | ImportRefusal
  | { kind: 'question'; question: Question; answer: (answer: Answers) => ImportStage }
  | { kind: 'added'; days: number };

const refuse = (cause: PhoneRefusal): ImportRefusal => ({ kind: 'refused', cause });

export function createImports({ files, health }: Phone, records: Records) {
  const { store } = records;

  function offer(source: DiarySource, { days, leftOut }: FoundDays): ImportOffer {
    return { kind: 'offer', source, days, leftOut, plan: planImport(records.walker(), days) };
  }

  function readFile(file: TextFile, answers: Answers): ImportStage {
    const reading = readDaysFile(file, records.time(), answers);
    if (reading.kind === 'days') return offer('file', reading);
    if (reading.kind === 'refused') return reading;
    return { ...reading, answer: (answer) => readFile(file, { ...answers, ...answer }) };
  }

  async function pickFile() {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > LARGEST_IMPORT_MB * 1_000_000) return refuse('tooLarge');
    return readFile({ name: file.name, text: await file.text() }, {});
  }

  async function readHealth(): Promise<ImportStage> {
    if ((await health.requestAccess()) !== 'asked') return refuse('healthRefused');
    const { zone } = records.time();
    const reading = health.readDays(
      timeBeforeFirstDay(store.getState().game.firstDate, zone),
      zone,
    );
    const found = await withDeadline(reading, HEALTH_PATIENCE, new AbortController().signal);
    const days = possibleDays(found);
    return days.length > 0 ? offer('health', { days, leftOut: [] }) : refuse('healthEmpty');
  }

  const looking = (look: () => Promise<ImportStage | null>, failure: PhoneRefusal) => async () =>
    store.getState().readProblem ? refuse('storageUnread') : look().catch(() => refuse(failure));

  return {
    /** Changes nothing. Null if the walker backs out. */
    pickFile: looking(pickFile, 'fileFailed'),
    readHealth: looking(readHealth, 'healthFailed'),

    async add({ source, days }: ImportOffer): Promise<ImportStage> {
      const withDays = (walker: Walker) => addToDiary(walker, source, days);
      const daysHeld = () => earlierHistoryOf(records.walker()).days;
      const before = daysHeld();
      if (!fitsInStorage(withDays(records.walker()))) return refuse('tooMuch');
      const isSaved = await records.updateIfSaved(withDays);
      return isSaved ? { kind: 'added', days: daysHeld() - before } : refuse('unsaved');
    },

    /** Resolves to false, with nothing changed, if storage refuses. */
    remove: () => records.updateIfSaved(removeImportedDays),
  };
}
