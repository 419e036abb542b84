export type TemplateName =
  'forklift' | 'extinguisher' | 'fireRound' | 'scaffold' | 'lockout' | 'pump';

export interface ProjectPlan {
  name: string;
  site: string;
  group: 'Maintenance' | 'Safety';
  /** Days from today, or null for a permanent project. */
  endDayOffset: number | null;
  /** The first is the project's routine form, and the one that names equipment. */
  templates: [TemplateName, ...TemplateName[]];
  /** The share of days on which a form is signed. */
  formFrequency: number;
  equipment: { tag: string; name: string; location: string }[];
  extras: ('overhaul' | 'drawing' | 'dailySchedule' | 'controlPlan')[];
}

export const PROJECT_PLANS: ProjectPlan[] = [
  {
    name: 'Pump house overhaul',
    site: 'North plant',
    group: 'Maintenance',
    endDayOffset: 21,
    templates: ['pump', 'lockout'],
    formFrequency: 0.45,
    extras: ['overhaul', 'drawing'],
    equipment: [
      { tag: 'P-101', name: 'Cooling water pump', location: 'Bay 1' },
      { tag: 'P-102', name: 'Standby pump', location: 'Bay 2' },
    ],
  },
  {
    name: 'Warehouse daily safety',
    site: 'Logistics hub',
    group: 'Safety',
    endDayOffset: null,
    templates: ['forklift', 'extinguisher', 'fireRound'],
    formFrequency: 0.9,
    extras: ['dailySchedule'],
    equipment: [
      { tag: 'FL-07', name: 'Counterbalance forklift', location: 'Dock A' },
      { tag: 'FL-12', name: 'Reach truck', location: 'High bay' },
    ],
  },
  {
    name: 'Boiler 2 annual inspection',
    site: 'Utilities',
    group: 'Maintenance',
    endDayOffset: 45,
    templates: ['scaffold', 'lockout'],
    formFrequency: 0.05,
    extras: ['controlPlan'],
    equipment: [{ tag: 'SC-03', name: 'Drum access scaffold', location: 'Boiler house' }],
  },
  {
    name: 'Tank farm spill prevention',
    site: 'South yard',
    group: 'Safety',
    endDayOffset: null,
    templates: ['pump', 'fireRound'],
    formFrequency: 0.2,
    extras: [],
    equipment: [{ tag: 'P-310', name: 'Transfer pump', location: 'Bund 3' }],
  },
  {
    name: 'Roof repair works',
    site: 'Fabrication shop',
    group: 'Maintenance',
    endDayOffset: 12,
    templates: ['scaffold', 'extinguisher'],
    formFrequency: 0.12,
    extras: [],
    equipment: [],
  },
];
