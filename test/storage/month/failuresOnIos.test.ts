import { testAMonth } from '../../support/monthOfFaults';

testAMonth('ios', 'failure', ['write', 'read']);
