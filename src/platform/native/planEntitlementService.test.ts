import { createPlanEntitlementService } from './planEntitlementService';

it('returns the plan of the organisation record', async () => {
  const readOrganisation = jest.fn().mockResolvedValue({ plan: 'lapsed' });

  expect(await createPlanEntitlementService(readOrganisation).getStatus()).toBe('lapsed');
});

it('is active before the first sync', async () => {
  expect(await createPlanEntitlementService(async () => null).getStatus()).toBe('active');
});
