import { DAY_MS, HOUR_MS } from '@rondel/domain';
import fc from 'fast-check';
import {
  deliverRequest,
  dropReply,
  dropRequest,
  duplicateRequest,
  replyWithStatus,
  timeOutRequest,
} from '../support/TestNetwork';

export const PHONE_ROLES = ['operator', 'operator', 'operator', 'lead', 'lead'] as const;
export const PROJECT_COUNT = 2;

export const FAULTS = {
  none: deliverRequest,
  lost_request: dropRequest,
  lost_reply: dropReply,
  duplicate: duplicateRequest,
  timeout: timeOutRequest,
  status_503: replyWithStatus(503, 'unavailable'),
};

/** Selects among the records that the phone has when the step runs, modulo their count. */
const recordIndex = fc.nat(11);
const projectIndex = fc.nat(PROJECT_COUNT - 1);
const fault = fc.oneof(
  fc.constant('none' as const),
  fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
);

function defineStep<const Type extends string, Parameters extends object>(
  type: Type,
  weight: number,
  parameters: { [Name in keyof Parameters]: fc.Arbitrary<Parameters[Name]> },
) {
  const arbitrary = fc
    .tuple(fc.nat(PHONE_ROLES.length - 1), fc.record<Parameters>(parameters))
    .map(([phoneIndex, values]) => ({ type, phoneIndex, ...values }));
  return { weight, arbitrary };
}

const stepArbitrary = fc.oneof(
  defineStep('answer', 26, {
    recordIndex,
    fieldId: fc.constantFrom('seal', 'seal', 'pressure', 'note', 'cause'),
    variant: fc.constantFrom('passing', 'failing', 'failing', 'cleared'),
  }),
  defineStep('create_form', 3, { projectIndex }),
  defineStep('create_nested_form', 3, {
    recordIndex,
    fieldId: fc.constantFrom('valve', 'repairs'),
  }),
  defineStep('add_photo', 4, { recordIndex }),
  defineStep('remove_photo', 1, { recordIndex }),
  defineStep('sign', 4, { recordIndex }),
  defineStep('countersign', 5, { recordIndex }),
  defineStep('archive', 1, { recordIndex }),
  defineStep('advance_action', 12, { recordIndex }),
  defineStep('sync', 16, {
    pushFault: fault,
    pullFaults: fc.array(fault, { maxLength: 2 }),
    uploadFault: fault,
    isCursorLost: fc.constantFrom(false, false, false, true),
  }),
  defineStep('answer_during_sync', 3, { recordIndex }),
  defineStep('sync_all_phones', 3, {}),
  defineStep('restart', 2, {}),
  defineStep('set_clock', 2, {
    offsetMs: fc.constantFrom(0, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS),
  }),
  defineStep('toggle_group', 3, { projectIndex }),
  defineStep('toggle_removal', 1, {}),
);

export const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 100, size: 'max' }));

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type StepOf<Type extends Step['type']> = Extract<Step, { type: Type }>;
