import type { DatedSteps } from './diary';
import type { DateKey } from './time';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export const UNIX_CLOCKS = ['phone', 'utc'] as const;
export type UnixClock = (typeof UNIX_CLOCKS)[number];

/** Whether the counts at a day's times are parts of it, or each its total so far. */
export type TimedCounts = 'parts' | 'running';

/** What the walker has said about a file that could be read in more than one way. */
export interface Answers {
  stepColumn?: number;
  dateOrder?: DateOrder;
  unixClock?: UnixClock;
  timedCounts?: TimedCounts;
  /** What a row stands for, where dates are a week or more apart. */
  span?: 'day' | 'period';
}

export interface ColumnChoice {
  column: number;
  label: string;
  examples: string[];
}

interface OrderQuestion {
  about: 'dateOrder';
  cell: string;
  choices: { order: DateOrder; date: DateKey }[];
}

export type Question =
  | { about: 'stepColumn'; choices: ColumnChoice[] }
  | OrderQuestion
  | { about: 'unixClock'; cell: string; dates: Record<UnixClock, DateKey> }
  | { about: 'timedCounts' }
  | { about: 'span' };

export type RowFault = 'noSteps' | 'repeated' | 'badDate' | 'badCount' | 'otherSection';

export interface LeftOutRows {
  why: RowFault;
  count: number;
  firstRow: number;
}

export interface FoundDays {
  /** In order, one for each date with steps. */
  days: DatedSteps[];
  leftOut: LeftOutRows[];
}

export type FileRefusal =
  | { cause: 'empty' | 'notText' | 'notCsv' | 'noDates' | 'roundedDates' | 'notSteps' | 'noSteps' }
  | { cause: 'periods' | 'runningTotal' | 'tooManyRows' }
  | { cause: 'openQuote' | 'badCounts'; row: number };

export type FileReading =
  | ({ kind: 'days' } & FoundDays)
  | { kind: 'question'; question: Question }
  | ({ kind: 'refused' } & FileRefusal);
