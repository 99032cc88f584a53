import type { DatedSteps } from './diary';
import type { DateKey } from './time';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** What the walker has said about a file that could be read in more than one way. */
export interface Answers {
  stepColumn?: number;
  dateOrder?: DateOrder;
}

export interface ColumnChoice {
  column: number;
  label: string;
  examples: string[];
}

export interface OrderQuestion {
  about: 'dateOrder';
  cell: string;
  choices: { order: DateOrder; date: DateKey }[];
}

export type Question = { about: 'stepColumn'; choices: ColumnChoice[] } | OrderQuestion;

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
  | { cause: 'intervals' | 'periods' }
  | { cause: 'openQuote'; row: number };

export type FileReading =
  | ({ kind: 'days' } & FoundDays)
  | { kind: 'question'; question: Question }
  | ({ kind: 'refused' } & FileRefusal);
