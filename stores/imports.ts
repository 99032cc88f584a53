import { addToDiary, removeImportedDays } from '@/game/days/diary';
import { possibleDays, timeBeforeFirstDay } from '@/game/importing/healthDays';
import { planImport, type ImportPlan } from '@/game/importing/planImport';
import { readDaysFile, type TextFile } from '@/game/importing/readDaysFile';
import { MINUTE } from '@/game/time/calendar';
import { fitsInStorage } from '@/repositories/collections';
import type { Phone } from '@/services/phone';
import type { DiarySource } from '@/types/diary';
import type { Answers, FileRefusal, FoundDays, Question } from '@/types/importing';
import type { Walker } from '@/types/walker';
import { withDeadline } from '@/utils/deadline';
import { workThrough, type OnProgress } from '@/utils/longWork';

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

export interface ImportQuery {
  kind: 'question';
  question: Question;
  answer: (answer: Answers, onProgress?: OnProgress) => Promise<ImportStage>;
}

export type ImportStage =
  ImportOffer | ImportRefusal | ImportQuery | { kind: 'added'; days: number; raised: number };

const refuse = (cause: PhoneRefusal): ImportRefusal => ({ kind: 'refused', cause });

export function createImports({ files, health }: Phone, records: Records) {
  const { store } = records;

  function offer(source: DiarySource, { days, leftOut }: FoundDays): ImportOffer {
    return { kind: 'offer', source, days, leftOut, plan: planImport(records.walker(), days) };
  }

  async function readFile(
    file: TextFile,
    answers: Answers,
    onProgress?: OnProgress,
  ): Promise<ImportStage> {
    const reading = await workThrough(readDaysFile(file, records.time(), answers), onProgress);
    if (reading.kind === 'days') return offer('file', reading);
    if (reading.kind === 'refused') return reading;
    return {
      ...reading,
      answer: (answer, onNext) => readFile(file, { ...answers, ...answer }, onNext),
    };
  }

  async function pickFile(onProgress?: OnProgress) {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > LARGEST_IMPORT_MB * 1_000_000) return refuse('tooLarge');
    onProgress?.(0);
    return readFile({ name: file.name, text: await file.text() }, {}, onProgress);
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

  const looking = async (look: () => Promise<ImportStage | null>, failure: PhoneRefusal) =>
    store.getState().readProblem ? refuse('storageUnread') : look().catch(() => refuse(failure));

  return {
    /** Changes nothing. Null if the walker backs out. */
    pickFile: (onProgress?: OnProgress) => looking(() => pickFile(onProgress), 'fileFailed'),
    readHealth: () => looking(readHealth, 'healthFailed'),

    async add({ source, days }: ImportOffer): Promise<ImportStage> {
      const withDays = (walker: Walker) => addToDiary(walker, source, days);
      const { added, raised } = planImport(records.walker(), days);
      if (!fitsInStorage(withDays(records.walker()))) return refuse('tooMuch');
      const isSaved = await records.updateIfSaved(withDays);
      return isSaved ? { kind: 'added', days: added, raised } : refuse('unsaved');
    },

    /** Resolves to false, with nothing changed, if storage refuses. */
    remove: () => records.updateIfSaved(removeImportedDays),
  };
}
