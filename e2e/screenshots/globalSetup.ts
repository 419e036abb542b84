import { seedOrganisation } from '../../dev/seed/seedOrganisation';
import { getEnvironment } from '../support/environment';
import startServices from '../support/globalSetup';

/** Every file shares the sample plant. A capture that changes data uses the `organisation` fixture. */
export default async function startSeededServices() {
  const stopServices = await startServices();
  try {
    await seedOrganisation(getEnvironment());
  } catch (error) {
    await stopServices();
    throw error;
  }
  return stopServices;
}
