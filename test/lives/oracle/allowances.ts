/**
 * With none of these, the oracle demands that every step which any source could have told the app
 * is counted once, on the date that the phone showed, and it has one verdict for each day.
 */
export const ALLOWANCES = [
  // What the design gives up.
  /** Two walks in one hour, each told by another source, count as the longer. Beside a lump, in one day. */
  'longerOfTwoWalks',
  /** A lump's steps may be on any date between its two readings, and in or out of a boost there. */
  'lumpIsGuessed',
  /** Steps of a lump across midnight may count twice if another source tells of them afterwards. */
  'toldAfterLump',
  /** So may those of a lump whose readings or steps were under different clocks, whenever it tells. */
  'lumpUnderUnseenClock',
  /** Steps in a zone that the app never saw are cut in one that it did see. */
  'unseenZone',
  /** Steps that a wrong clock filed where the app has no cause to ask may be missing. */
  'filedOutOfReach',
  /** An hour lived twice may keep one count only: a week apart, in two installs, or where Health's records overlap. */
  'hourLivedTwice',
  /** Steps that history held back may be missing, if it forgets some of their hour before it is next read. */
  'heldBackTooLong',

  // What the design leaves open.
  /** Between looks in two zones, steps may be cut in either. */
  'hourOfFlight',
  /** Time that a wrong clock has shown before may keep the zone that it was logged in. */
  'loggedZone',
  /** Steps dated before the start by a wrong clock may go to the day when it was put right. */
  'datedBeforeStart',
  /** A boost earns nothing in time that the clock has fallen back over. */
  'boostCutByClock',
  /** A point across the edge of what a source can give may be missing. */
  'pointAtEdge',
  /** A point across an edge may go over it, to steps there that only another source has, or that lack their boost. */
  'pointDrawnOverEdge',
  /** When the recorder has failed and then stopped, the counter may or may not stand in. */
  'counterStandsIn',
  /** Splitting a recorded point at the edge of an hour or a boost may round one step over it. */
  'rounding',
  /** What reached a source while the app was on screen, and was never asked for again. */
  'lastMinutesOnScreen',
  /** Health got steps for time that it is not asked about again, or not before tomorrow. */
  'lateInHealth',
  /** A day's verdict turns on time that may or may not count as read. */
  'edgeOfReadTime',
  /** A day's verdict turns on how much of a lump is taken to touch it. */
  'shareOfLump',
  /** A flight or a restore leaves it unclear which dates a wrong clock touched. */
  'edgeOfWrongClock',
  /** Two installs counted side by side on several dates, and any may be the day of the change. */
  'dayOfChange',
];

export const granting = (names) => Object.fromEntries(names.map((name) => [name, true]));
