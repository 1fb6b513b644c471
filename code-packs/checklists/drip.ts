import { defineSection } from './defineSection';

export const DRIP_ITEMS = defineSection('Headworks and zones', [
  {
    key: 'drip.filter',
    label: 'Headworks filter clean and intact',
    notes: {
      Clogged:
        'The headworks filter is clogged and restricts flow. Clean it and have the upstream treatment checked.',
      'Torn or missing':
        'The filter element is torn or missing, so solids can plug the drip tubing. Replace it and flush the zones.',
    },
  },
  {
    key: 'drip.pressure',
    label: 'Operating pressure as designed',
    unit: 'psi',
    notes: {
      Low: 'The operating pressure is below the design value. Have the filter, the pump and the zones checked for a blockage or leak.',
      High: 'The operating pressure is above the design value, which can damage the tubing. Have the regulator and the emitters checked.',
    },
  },
  {
    key: 'drip.flow',
    label: 'Zone flow matches the design',
    notes: {
      'Low flow':
        'A zone takes less than its design flow, which suggests plugged emitters. Have the zone flushed and cleaned.',
      'High flow':
        'A zone takes more than its design flow, which suggests a break. Have the leak located and repaired.',
    },
  },
  {
    key: 'drip.zone-valve',
    label: 'Zone valve advances through every zone',
    notes: {
      Stuck:
        'The zone valve does not advance, so one zone takes all the flow. Have it repaired or replaced promptly.',
      Leaking: 'The zone valve leaks. Have it rebuilt or replaced.',
    },
  },
  {
    key: 'drip.air-valves',
    label: 'Air and vacuum valves work',
    notes: {
      'Stuck or leaking':
        'An air valve is stuck or leaking, which can draw soil into the emitters. Clean or replace it.',
      Buried: 'An air valve is buried or flooded. Uncover it and set it in a drained valve box.',
    },
  },
  {
    key: 'drip.flush-cycle',
    label: 'Flush cycle works',
    notes: {
      'Does not flush':
        'The flush cycle did not run, so buildup will plug the tubing. Have the flush valve and its control repaired.',
      'Weak return':
        'The return flow during flushing is weak. Have the return line and the pump checked.',
    },
  },
  {
    key: 'drip.tubing',
    label: 'No leaks or rodent damage in the zones',
    notes: {
      Leak: 'A wet spot shows a leak in the drip tubing. Have the damaged length replaced.',
      'Rodent damage':
        'Rodents have chewed the drip tubing. Have it repaired and the rodents controlled.',
      'Exposed tubing':
        'Drip tubing is exposed at the surface. Cover it with soil to the design depth.',
    },
  },
]);
