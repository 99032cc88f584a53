import { testAMonth } from '../../support/monthOfFaults';

testAMonth('ios', 'kill', ['write']);
