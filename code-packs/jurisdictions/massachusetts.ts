import type { CodePack } from '@/domain/codePack';

import { SYSTEM_TEMPLATES } from '../checklists/systemTemplates';
import { defineSetbacks } from './defineSetbacks';
import { CATALOGUE_SIZES, CATALOGUE_SOURCE, PUMPING_ROWS, PUMPING_SOURCE } from './sharedTables';

export const MASSACHUSETTS_PACK: CodePack = {
  formatVersion: 1,
  id: 'massachusetts',
  name: 'Massachusetts',
  version: '2027.1',
  changeSummary: 'Setbacks and tank sizing based on Title 5 (310 CMR 15).',
  notice:
    'A Title 5 inspection must be filed on the state’s own form. This report does not replace it.',
  systemTemplates: SYSTEM_TEMPLATES,
  setbacks: defineSetbacks({
    'Private well': { tank: 50, field: 100 },
    'Irrigation well': { tank: 10, field: 25 },
    'Stream, pond or lake': { tank: 25, field: 50 },
    'Cellar wall': { tank: 10, field: 20 },
    'Slab foundation': { tank: 10, field: 10 },
    'Property line': { tank: 10, field: 10 },
    'Pressure water line': { tank: 10, field: 10 },
    'In-ground pool': { tank: 10, field: 20 },
    Wetland: { tank: 25, field: 50 },
    'Wetland bordering a water supply or its tributary': { tank: 100, field: 100 },
    'Water supply reservoir': { tank: 400, field: 400 },
    'Tributary to a water supply': { tank: 200, field: 200 },
    'Certified vernal pool': { tank: 50, field: 100 },
  }),
  tankTable: [1, 2, 3, 4, 5, 6].map((bedrooms) => ({ bedrooms, minGallons: 1500 })),
  flowPerBedroomGpd: 110,
  retentionDays: 2,
  catalogueSizes: CATALOGUE_SIZES,
  pumping: PUMPING_ROWS,
  sources: {
    setbacks: { source: '310 CMR 15.211, from secondary sources', isVerified: false },
    tankSizing: {
      source: '310 CMR 15.223 and the state design flow, from secondary sources',
      isVerified: false,
    },
    catalogue: CATALOGUE_SOURCE,
    pumping: PUMPING_SOURCE,
  },
};
