import { defineSection } from './defineSection';

export const MOUND_ITEMS = defineSection('Mound', [
  {
    key: 'mound.breakout',
    label: "No breakout on the mound's top or sides",
    notes: {
      Breakout:
        'Wastewater is breaking out of the mound, which is a health hazard. Keep people and pets away and have it evaluated for repair immediately.',
      'Wet spot':
        'There is a wet spot on the mound. Have the pipe beneath it checked for a break or blockage.',
    },
  },
  {
    key: 'mound.toe',
    label: 'Toe of the mound dry',
    notes: {
      Seepage:
        'Wastewater is seeping from the base of the mound. Reduce water use and have a designer evaluate it promptly.',
      'Soft ground':
        'The ground at the base of the mound is soft. Check for leaking fixtures and have it rechecked in dry weather.',
    },
  },
  {
    key: 'mound.erosion',
    label: 'Mound free of erosion and burrows',
    notes: {
      Erosion: "The mound's cover has eroded or settled. Restore it with topsoil and reseed.",
      Burrows:
        'Animals have burrowed into the mound, opening paths for wastewater. Have them removed and fill the holes.',
    },
  },
  {
    key: 'mound.cover',
    label: 'Mound has full grass cover',
    notes: {
      'Bare areas':
        'Parts of the mound are bare and open to erosion and frost. Seed and mulch them.',
      'Woody plants':
        'Trees or shrubs are growing on the mound. Cut them at ground level and keep the mound in grass.',
    },
  },
  {
    key: 'mound.diversion',
    label: 'Upslope water diverted around the mound',
    notes: {
      'No diversion':
        'Runoff collects against the uphill side of the mound. Have a swale or drain built to carry it around.',
      'Diversion blocked': 'The uphill diversion is blocked with silt or debris. Clear it.',
    },
  },
  {
    key: 'mound.observation-ports',
    label: 'Observation ports intact and free of ponding',
    notes: {
      Ponding:
        'Water stands in an observation port between doses, a sign of clogging. Reduce water use and have the level monitored.',
      'Damaged or missing':
        'An observation port or its cap is damaged or missing. Repair or replace it.',
    },
  },
]);
