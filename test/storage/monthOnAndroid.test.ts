import { testAMonthOn } from '../support/monthOfFaults';

// Each phone has a file, so that the two run side by side.
testAMonthOn('android');
