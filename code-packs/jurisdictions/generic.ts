import type { CodePack } from '@/domain/codePack';

import { SYSTEM_TEMPLATES } from '../checklists/systemTemplates';
import { defineSetbacks } from './defineSetbacks';
import { CATALOGUE_SIZES, CATALOGUE_SOURCE, PUMPING_ROWS, PUMPING_SOURCE } from './sharedTables';

export const GENERIC_PACK: CodePack = {
  formatVersion: 1,
  id: 'generic',
  name: 'Generic',
  version: '2027.1',
  changeSummary: 'Checklists for seven system types, with typical setbacks and tank sizes.',
  systemTemplates: SYSTEM_TEMPLATES,
  setbacks: defineSetbacks({
    'Private well': { tank: 50, field: 100 },
    'Stream, pond or lake': { tank: 50, field: 100 },
    'Building foundation': { tank: 10, field: 20 },
    'Property line': { tank: 10, field: 10 },
    'Pressure water line': { tank: 10, field: 10 },
    'In-ground pool': { tank: 10, field: 20 },
  }),
  tankTable: [
    { bedrooms: 1, minGallons: 1000 },
    { bedrooms: 2, minGallons: 1000 },
    { bedrooms: 3, minGallons: 1000 },
    { bedrooms: 4, minGallons: 1200 },
    { bedrooms: 5, minGallons: 1500 },
    { bedrooms: 6, minGallons: 1800 },
  ],
  flowPerBedroomGpd: 150,
  retentionDays: 2,
  catalogueSizes: CATALOGUE_SIZES,
  pumping: PUMPING_ROWS,
  sources: {
    setbacks: {
      source:
        'Typical values from secondary copies of New Jersey 7:9A-4.3, Clark County WA 24.17.120 and Massachusetts 310 CMR 15.211',
      isVerified: false,
    },
    tankSizing: {
      source: 'Typical published values, from secondary sources',
      isVerified: false,
      notes: ['The row for 6 bedrooms is computed from the flow formula.'],
    },
    catalogue: CATALOGUE_SOURCE,
    pumping: PUMPING_SOURCE,
  },
};
