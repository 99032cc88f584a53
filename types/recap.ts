/** A month, "2027-10", or a year, "2027", of the Gregorian calendar. */
export type Period = string;
