import { testAMonth } from '../../support/monthOfFaults';

testAMonth('android', 'failure', ['write', 'read']);
