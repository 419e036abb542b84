import type { ActionRule, Field, Role, Section, TemplateContent } from '@rondel/domain';

function buildCheck(id: string, label: string, overrides: Partial<Field> = {}): Field {
  return { id, label, type: 'ternary', required: true, ...overrides };
}

function buildReading(id: string, label: string, unit: string, min: number, max: number): Field {
  return { id, label, type: 'number', required: true, unit, min, max };
}

function buildChoice(id: string, label: string, options: string[]): Field {
  return { id, label, type: 'choice', required: true, options };
}

function buildSection(title: string, fields: Field[]): Section {
  return { id: title.toLowerCase().replaceAll(' ', '-'), title, fields };
}

function buildRule(
  fieldId: string,
  actionTitle: string,
  dueDays: number,
  assigneeRole: Role,
  overrides: Partial<ActionRule> = {},
): ActionRule {
  return {
    id: `${fieldId}-rule`,
    fieldId,
    condition: 'equals',
    value: 'no',
    actionTitle,
    dueDays,
    assigneeRole,
    ...overrides,
  };
}

const DEFAULT_SETTINGS = { requiresCountersign: false, isNestedOnly: false };
const REMARKS: Field = { id: 'remarks', label: 'Remarks', type: 'text', required: false };

export const FORKLIFT_TEMPLATE: TemplateContent = {
  ...DEFAULT_SETTINGS,
  name: 'Forklift pre-use check',
  sections: [
    buildSection('Truck', [
      buildChoice('shift', 'Shift', ['Early', 'Late', 'Night']),
      buildReading('charge', 'Battery charge', '%', 0, 100),
    ]),
    buildSection('Walk-around', [
      buildCheck('forks', 'Are both forks straight and locked in position?'),
      buildCheck('wheels', 'Are the wheels free of cuts and flat spots?'),
      buildCheck('oil', 'Is there oil under the truck?', { failingValue: 'yes' }),
      buildCheck('belt', 'Does the seat belt latch and retract?'),
    ]),
    buildSection('Test drive', [
      buildCheck('horn', 'Does the horn work?'),
      buildCheck('brake', 'Does the parking brake hold?', {
        helpText: 'Test on the dock ramp, unloaded.',
      }),
      buildCheck('lift', 'Does the mast lift and tilt smoothly?'),
      { id: 'damage', label: 'Photos of any damage', type: 'photo', required: false },
      REMARKS,
    ]),
  ],
  rules: [
    buildRule('oil', 'Trace the hydraulic leak', 2, 'operator', { value: 'yes' }),
    buildRule('horn', 'Repair the horn', 3, 'operator'),
    buildRule('brake', 'Take the truck out of service', 1, 'lead'),
  ],
};

export const EXTINGUISHER_TEMPLATE: TemplateContent = {
  ...DEFAULT_SETTINGS,
  name: 'Extinguisher check',
  sections: [
    buildSection('Position', [
      buildChoice('agent', 'Extinguishing agent', ['Water', 'Foam', 'Powder', 'CO2']),
      buildCheck('access', 'Can it be reached without moving anything?'),
      buildCheck('sign', 'Is its sign visible from the aisle?'),
      buildCheck('bracket', 'Is the bracket secure?'),
    ]),
    buildSection('Condition', [
      buildCheck('gauge', 'Is the gauge in the green zone?', {
        helpText: 'Choose N/A for CO2, which has no gauge.',
      }),
      buildCheck('pin', 'Are the pin and tamper seal in place?'),
      buildCheck('hose', 'Is the hose free of cracks?'),
      buildCheck('rust', 'Is there rust or a dent on the body?', { failingValue: 'yes' }),
      { id: 'service', label: 'Next service date', type: 'date', required: false },
      REMARKS,
    ]),
  ],
  rules: [
    buildRule('gauge', 'Recharge the extinguisher', 2, 'operator'),
    buildRule('access', 'Clear the access to the extinguisher', 1, 'operator'),
  ],
};

export const SCAFFOLD_TEMPLATE: TemplateContent = {
  ...DEFAULT_SETTINGS,
  name: 'Scaffold weekly inspection',
  sections: [
    buildSection('Structure', [
      buildReading('height', 'Height of the top platform', 'm', 0, 30),
      buildChoice('duty', 'Load class', ['Light duty', 'General purpose', 'Heavy duty']),
      buildCheck('base', 'Does every upright stand on a base plate?'),
      buildCheck('ties', 'Are all ties and braces tight?'),
    ]),
    buildSection('Platforms', [
      buildCheck('boards', 'Are the platforms fully boarded?'),
      buildCheck('rails', 'Are guardrails and toe boards complete?'),
      buildCheck('ladder', 'Is the ladder tied off?'),
      buildCheck('debris', 'Is loose material lying on a platform?', { failingValue: 'yes' }),
    ]),
    buildSection('Handover', [
      { id: 'next', label: 'Next inspection date', type: 'date', required: true },
      { id: 'contractor', label: 'Scaffolding contractor', type: 'signature', required: false },
      REMARKS,
    ]),
  ],
  rules: [
    buildRule('rails', 'Refit the missing guardrail', 1, 'operator'),
    buildRule('ties', 'Close the scaffold and call the contractor', 1, 'lead'),
  ],
};

export const LOCKOUT_TEMPLATE: TemplateContent = {
  ...DEFAULT_SETTINGS,
  requiresCountersign: true,
  name: 'Lockout and tagout',
  sections: [
    buildSection('Preparation', [
      buildChoice('energy', 'Main energy source', [
        'Electrical',
        'Hydraulic',
        'Pneumatic',
        'Steam',
      ]),
      buildCheck('informed', 'Has the control room been informed?'),
      buildCheck('stopped', 'Was the machine stopped normally?'),
    ]),
    buildSection('Isolation', [
      buildCheck('isolator', 'Is the isolator open and padlocked?'),
      buildCheck('tags', 'Does every padlock carry a named tag?'),
      buildCheck('released', 'Has stored pressure been released?'),
      { id: 'lock', label: 'Photo of the lock and tag', type: 'photo', required: true },
    ]),
    buildSection('Proof', [
      buildReading('voltage', 'Residual voltage', 'V', 0, 10),
      buildCheck('start', 'Does the machine stay off on a test start?'),
      REMARKS,
    ]),
  ],
  rules: [buildRule('tags', 'Restock the lockout tags', 5, 'lead')],
};

export const VALVE_TEMPLATE: TemplateContent = {
  ...DEFAULT_SETTINGS,
  isNestedOnly: true,
  name: 'Valve check',
  sections: [
    buildSection('Body', [
      buildChoice('kind', 'Valve type', ['Gate', 'Ball', 'Butterfly']),
      buildCheck('gland', 'Is the gland dry?'),
      buildCheck('bolts', 'Are all flange bolts in place?'),
      buildCheck('corrosion', 'Is the body corroded?', { failingValue: 'yes', required: false }),
      buildCheck('plate', 'Is the name plate legible?', { required: false }),
    ]),
    buildSection('Operation', [
      buildCheck('travel', 'Does it open and close fully?'),
      buildChoice('position', 'Position as left', ['Open', 'Closed']),
      { ...buildReading('torque', 'Handwheel torque', 'N·m', 0, 120), required: false },
      { id: 'photo', label: 'Photo of the valve', type: 'photo', required: false },
      REMARKS,
    ]),
  ],
  rules: [buildRule('gland', 'Repack the valve gland', 7, 'operator')],
};

export function buildPumpTemplate(valveTemplateId: string): TemplateContent {
  return {
    ...DEFAULT_SETTINGS,
    name: 'Centrifugal pump inspection',
    sections: [
      buildSection('Area', [
        buildCheck('floor', 'Is the floor around the pump dry?'),
        buildCheck('stop', 'Is the emergency stop within reach?'),
      ]),
      buildSection('Mechanical', [
        buildCheck('seal', 'Is the shaft seal free of leaks?', {
          helpText: 'Check with the pump running.',
        }),
        {
          id: 'leak',
          label: 'Photo of the leak',
          type: 'photo',
          required: true,
          visibleIf: { fieldId: 'seal', condition: 'equals', value: 'no' },
        },
        buildReading('bearing', 'Bearing temperature', '°C', 0, 150),
        {
          id: 'valve',
          label: 'Discharge valve',
          type: 'nested',
          required: true,
          nestedTemplateId: valveTemplateId,
        },
        buildCheck('guard', 'Is the coupling guard in place?'),
        buildChoice('level', 'Oil level', ['Low', 'Normal', 'High']),
        buildReading('pressure', 'Discharge pressure', 'bar', -1, 12),
      ]),
      buildSection('Electrical', [
        buildReading('current', 'Motor current', 'A', 0, 60),
        buildCheck('earth', 'Is the earth strap connected?'),
        REMARKS,
      ]),
    ],
    rules: [
      buildRule('seal', 'Replace the shaft seal', 3, 'operator'),
      buildRule('bearing', 'Check bearing lubrication', 2, 'operator', {
        condition: 'above',
        value: '85',
      }),
      buildRule('guard', 'Refit the coupling guard', 1, 'operator'),
    ],
  };
}

export function buildFireRoundTemplate(extinguisherTemplateId: string): TemplateContent {
  return {
    ...DEFAULT_SETTINGS,
    name: 'Fire safety round',
    sections: [
      buildSection('Escape routes', [
        buildCheck('exits', 'Are emergency exits clear?'),
        buildCheck('doors', 'Do the fire doors close by themselves?'),
      ]),
      buildSection('Equipment', [
        {
          id: 'extinguishers',
          label: 'Extinguishers',
          type: 'nested',
          required: true,
          nestedTemplateId: extinguisherTemplateId,
          isRepeating: true,
        },
        REMARKS,
      ]),
    ],
    rules: [buildRule('exits', 'Clear the emergency exit', 1, 'operator')],
  };
}
