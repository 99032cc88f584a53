/**
 * With none of these, the oracle demands that every step which any source could have told the app
 * is counted once, on the date that the phone showed, and it has one verdict for each day.
 */
export const ALLOWANCES = [
  // Steps that the design gives up.
  /** Two walks in one hour, each told by another source, count as the longer. Beside a lump, in one day. */
  'longerOfTwoWalks',
  /** A point across an edge may go over it, to steps there that only another source has, or that lack their boost. */
  'pointDrawnOverEdge',
  /** An hour that two clocks or two calendars name alike may keep one count only. */
  'hourLivedTwice',
  /** Steps that a wrong clock filed where the app has no cause to ask may be missing. */
  'filedOutOfReach',

  // Steps that may count twice.
  /** Those of a lump across midnight or a change of the clock, if another source tells of them afterwards. */
  'toldAfterLump',
  /** Those of a lump that another source filed under a clock which the app never saw. */
  'lumpUnderUnseenClock',
  /** One for each edge of an hour or a boost at which a recorded point is split by time. */
  'rounding',

  // Steps that no source may have given when it was asked.
  /** A point lay across the edge of what its source held. */
  'pointAtEdge',
  /** They reached a source while the app was on screen, and it was never asked again. */
  'lastMinutesOnScreen',
  /** Health got them for time that it is not asked about again, or not before tomorrow. */
  'lateInHealth',
  /** History held them back, and forgot some of their hour before it was next read. */
  'heldBackTooLong',
  /** The recorder failed and then stopped, and the counter may or may not have stood in. */
  'counterStandsIn',

  // Where a step goes, and what it earns.
  /** A lump's steps may be on any date between its two readings, and in or out of a boost there. */
  'lumpIsGuessed',
  /** Between looks in two zones, steps may be cut in either. */
  'hourOfFlight',
  /** Steps in a zone that the app never saw are cut in one that it did see. */
  'unseenZone',
  /** Time that a wrong clock has shown before may keep the zone that it was logged in. */
  'loggedZone',
  /** Steps dated before the start by a wrong clock may go to the day when it was put right. */
  'datedBeforeStart',
  /** A boost earns nothing in time that the clock has fallen back over. */
  'boostCutByClock',

  // Days that the streak's rules may or may not pass over.
  /** The verdict turns on time that may or may not count as read. */
  'edgeOfReadTime',
  /** It turns on how much of a lump is taken to touch the day. */
  'shareOfLump',
  /** A flight or a restore leaves it unclear which dates a wrong clock touched. */
  'edgeOfWrongClock',
  /** Two installs counted side by side on several dates, and any may be the day of the change. */
  'dayOfChange',
];

export const granting = (names) => Object.fromEntries(names.map((name) => [name, true]));
