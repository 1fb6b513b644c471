import { defineSection } from './defineSection';

export const TREATMENT_UNIT_ITEMS = defineSection('Treatment unit', [
  {
    key: 'treatment.aerator',
    label: 'Aerator runs smoothly',
    notes: {
      'Not running':
        'The aerator is not running, so wastewater is not being fully treated. Have it repaired or replaced immediately.',
      'Noisy or hot':
        'The aerator is noisy or running hot, a sign of wear. Have it serviced or rebuilt.',
    },
  },
  {
    key: 'treatment.air-supply',
    label: 'Air filter clean and air lines tight',
    notes: {
      'Dirty filter': 'The air filter is dirty and restricts airflow. Clean or replace it.',
      'Air leak':
        'An air line leaks, so less air reaches the treatment chamber. Have the line repaired.',
    },
  },
  {
    key: 'treatment.diffusers',
    label: 'Diffusers mix the chamber evenly',
    notes: {
      Clogged: 'Weak bubbling shows that the diffusers are clogged. Have them cleaned or replaced.',
      Broken:
        'Air escapes at one point, which suggests a broken diffuser or drop pipe. Have it replaced.',
    },
  },
  {
    key: 'treatment.color-odor',
    label: 'Aeration chamber has normal color and odor',
    notes: {
      'Septic odor':
        'The aeration chamber is gray or black and smells septic, which indicates poor treatment. Have the air supply and the loading checked.',
      'Heavy foam':
        'The aeration chamber has heavy foam. Cut back on detergents and disinfectants and have it rechecked.',
    },
  },
  {
    key: 'treatment.clarifier',
    label: 'Clarifier clear and sludge return working',
    notes: {
      'Floating solids':
        'Solids are floating in the clarifier and can carry over. Have them removed and the unit checked for pumping.',
      'Return not working': 'The sludge return is not working. Have it cleared or repaired.',
      'Cloudy effluent':
        'The water leaving the unit is cloudy. Have the unit serviced and the effluent sampled.',
    },
  },
  {
    key: 'treatment.dissolved-oxygen',
    label: "Dissolved oxygen in the manufacturer's range",
    unit: 'mg/L',
    notes: {
      Low: "Dissolved oxygen is below the manufacturer's range, so treatment is incomplete. Have the aerator and diffusers serviced, then retest.",
      'Not measured':
        'Dissolved oxygen could not be measured at this visit. Have it measured at the next service.',
    },
  },
  {
    key: 'treatment.maintenance',
    label: 'Maintenance contract and service tag current',
    notes: {
      'No contract':
        'No current maintenance contract was provided. Arrange one with a licensed provider and check what the permitting office requires.',
      'Service overdue':
        'The service tag is missing or shows that a visit is overdue. Schedule a service visit.',
    },
  },
]);
