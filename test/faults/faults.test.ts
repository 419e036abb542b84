import { describeDatabaseFaults } from './databaseFaults';
import { describeInstanceFaults } from './instanceFaults';
import { describeLogging } from './logging';
import { describeServiceFaults } from './serviceFaults';
import { setUpFaultSuite } from './support/faultSuite';

jest.setTimeout(240_000);

const createScenario = setUpFaultSuite();

describeInstanceFaults(createScenario);
describeServiceFaults(createScenario);
describeDatabaseFaults(createScenario);
describeLogging(createScenario);
