import { testAMonth } from '../../support/monthOfFaults';

testAMonth('android', 'kill', ['write']);
