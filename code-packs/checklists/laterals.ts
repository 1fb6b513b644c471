import { defineSection } from './defineSection';

export const LATERAL_ITEMS = defineSection('Laterals', [
  {
    key: 'laterals.flushed',
    label: 'Laterals flush clear',
    notes: {
      'Heavy solids':
        'Heavy solids came out when the laterals were flushed. Have them cleaned and check the effluent filter.',
      'Cannot flush':
        'The lateral ends are not accessible for flushing. Have cleanouts brought to the surface.',
    },
  },
  {
    key: 'laterals.squirt-height',
    label: 'Squirt height even and as designed',
    unit: 'ft',
    notes: {
      'Too high':
        'The squirt height is above the design value, which points to plugged holes. Have the laterals cleaned, then retest.',
      'Too low':
        'The squirt height is below the design value, which points to a leak or a worn pump. Have the cause found and repaired.',
      Uneven:
        'The squirt height differs between laterals, so some take more than their share. Have them cleaned and balanced.',
    },
  },
  {
    key: 'laterals.valves',
    label: 'Valves and cleanouts accessible and sound',
    notes: {
      'Valve seized': 'A valve is seized or leaking. Replace it.',
      'Cleanout broken':
        'A cleanout or its cap is broken and can release wastewater. Repair it and protect it from mowers.',
    },
  },
  {
    key: 'laterals.drainage',
    label: 'Laterals drain between doses',
    notes: {
      'Holding water':
        'The laterals stay full between doses, which encourages clogging and freezing. Have the cause found and corrected.',
      'Draining to low line':
        'The upper laterals drain into the lowest one and overload it. Have the manifold and its valves checked.',
    },
  },
  {
    key: 'laterals.downslope',
    label: 'No wet areas downslope',
    notes: {
      'Wet area':
        'The ground below the laterals is wet. Reduce water use and have the dosing checked.',
      Seepage:
        'Wastewater is seeping out below the laterals. Keep people and pets away and have the field evaluated for repair.',
    },
  },
]);
