import { defineSection } from './defineSection';

export const SPRAY_ITEMS = defineSection('Disinfection and spray', [
  {
    key: 'spray.disinfection',
    label: 'Disinfection device works',
    notes: {
      'Not working':
        'The disinfection device is not working, so sprayed water may carry germs. Keep people and pets off the spray area and have it repaired immediately.',
      Clogged:
        'The chlorinator is clogged and does not feed properly. Have it cleaned and retested.',
    },
  },
  {
    key: 'spray.chlorine-supply',
    label: 'Chlorine stocked and of the right type',
    notes: {
      Empty:
        'The chlorinator is empty. Refill it with a product labeled for wastewater and check it regularly.',
      'Pool tablets':
        'The chlorinator holds swimming pool tablets, which are unsafe in a septic system. Have them removed and use only a product labeled for wastewater.',
    },
  },
  {
    key: 'spray.chlorine-residual',
    label: 'Chlorine residual adequate',
    unit: 'mg/L',
    notes: {
      'None detected':
        'No chlorine was detected in the pump tank. Refill or repair the chlorinator, then retest.',
      Low: 'The chlorine level is too low for reliable disinfection. Adjust the feed, then retest.',
    },
  },
  {
    key: 'spray.heads',
    label: 'Spray heads clear and aimed correctly',
    notes: {
      Broken: 'A spray head is broken. Replace it with the type in the approved design.',
      Clogged: 'A spray head is clogged or does not rotate. Clean or replace it.',
      Obstructed: 'Plants or objects block the spray pattern. Clear the area around the heads.',
    },
  },
  {
    key: 'spray.overspray',
    label: 'No overspray or runoff',
    notes: {
      Overspray:
        'Spray reaches beyond the approved area. Have the heads adjusted to keep it inside.',
      'Runoff or ponding':
        'Sprayed water ponds or runs off the area. Have the dosing and the grading corrected.',
    },
  },
  {
    key: 'spray.vegetation',
    label: 'Spray area has healthy ground cover',
    notes: {
      'Bare soil': 'Parts of the spray area are bare, which leads to runoff. Seed or sod them.',
      Overgrown: 'The spray area is overgrown. Mow it and keep it trimmed.',
      'Food crops':
        'Food crops grow within reach of the spray. Do not eat them, and move the garden out of the area.',
    },
  },
]);
