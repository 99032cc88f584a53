/** A calendar date, "YYYY-MM-DD". These sort as text. */
export type DateKey = string;

/** Milliseconds since 1970 UTC. */
export type Instant = number;

/** What the phone's clock says. Rules take this as an argument and never ask for it. */
export interface LocalTime {
  now: Instant;
  zone: string;
}

/** Includes `from` and excludes `to`. */
export interface TimeRange {
  from: Instant;
  to: Instant;
}

/** Includes both dates. */
export interface DateRange {
  first: DateKey;
  last: DateKey;
}

export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';
