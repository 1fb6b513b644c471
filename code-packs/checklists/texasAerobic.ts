import type { TemplateItem } from '@/domain/codePack';

import { defineSection } from './defineSection';
import { SPRAY_ITEMS } from './spray';

// From 30 TAC 285.91 Table IV and the state's sample testing record.

export const TEXAS_SPRAY_ITEMS: TemplateItem[] = SPRAY_ITEMS.map((item) =>
  item.key === 'spray.chlorine-residual'
    ? { ...item, label: 'Chlorine residual at least 0.1 mg/L in the pump tank' }
    : item,
);

export const TEXAS_TESTING_ITEMS = defineSection('Texas testing record', [
  {
    key: 'texas.test-interval',
    label: 'Tested within the last 4 months',
    notes: {
      Overdue:
        'The last recorded test was more than 4 months ago. Schedule a test with the maintenance provider.',
      'No reports':
        'No testing reports were available. Request them from the maintenance provider or the permitting authority.',
    },
  },
  {
    key: 'texas.irrigation-pump',
    label: 'Irrigation pump operational',
    notes: {
      'Not operational':
        'The irrigation pump does not deliver water to the spray area. Limit water use and have it repaired immediately.',
      'Low pressure':
        'The irrigation pump does not build enough pressure to run the heads. Have it and its intake screen serviced.',
    },
  },
  {
    key: 'texas.recirculation-pump',
    label: 'Recirculation pump operational',
    notes: {
      'Not operational':
        'The recirculation pump does not run, which reduces treatment. Have it repaired or replaced.',
      'Weak flow': 'The recirculation pump moves little water. Have it and its line cleaned.',
    },
  },
  {
    key: 'texas.electrical',
    label: 'Electrical circuits operational',
    notes: {
      'Breaker trips':
        'A breaker serving the system trips in use. Have an electrician find and repair the fault.',
      'No power': 'Part of the system has no power. Have the circuit restored promptly.',
    },
  },
]);
