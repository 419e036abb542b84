import { describeEachServer } from '../support/testServers';
import { describeAuthContract } from './authContract';
import { describeMediaContract } from './mediaContract';
import { describePullContract } from './pullContract';
import { describePushContract } from './pushContract';

describeEachServer(getServer => {
  describeAuthContract(getServer);
  describePushContract(getServer);
  describePullContract(getServer);
  describeMediaContract(getServer);
});
