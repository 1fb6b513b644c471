import { defineSection } from './defineSection';

export const DISPERSAL_ITEMS = defineSection('Treatment and dispersal', [
  {
    key: 'dispersal.components',
    label: 'Treatment and dispersal components sound',
    notes: {
      Damaged:
        'A treatment or dispersal component is damaged. Have a licensed contractor repair or replace it.',
      'Outdated design':
        'The system is of a type that may no longer be approved. Ask the permitting office whether it can stay in use.',
    },
  },
  {
    key: 'dispersal.ponding',
    label: 'No ponding in or over the dispersal area',
    notes: {
      'Ponding inside':
        'Wastewater stands inside the dispersal component, a sign of clogging. Reduce water use and have it evaluated.',
      'Ponding on surface':
        'Wastewater is ponding on the ground, which is a health hazard. Keep people and pets away and have the system repaired immediately.',
    },
  },
  {
    key: 'dispersal.capacity',
    label: 'Adequate capacity remains',
    notes: {
      'Little capacity':
        'The system has little capacity left for daily use. Limit water use and plan for its replacement.',
      'Not determined':
        'The remaining capacity could not be determined. Have a hydraulic load test done.',
    },
  },
  {
    key: 'dispersal.alarm',
    label: 'Alarm works, where fitted',
    notes: {
      'Does not work': 'The alarm did not activate when tested. Have it repaired promptly.',
      Disconnected:
        'The alarm has been disconnected or silenced. Restore it and have the reason for the alarm investigated.',
    },
  },
  {
    key: 'dispersal.service-records',
    label: 'Service records current',
    notes: {
      'No records':
        'No service records were available. Ask the owner or the service provider for them.',
      'Service overdue':
        'The records show that service is overdue. Schedule a visit with a provider who knows this type of system.',
    },
  },
]);
