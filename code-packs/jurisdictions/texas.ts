import type { CodePack } from '@/domain/codePack';

import { AEROBIC_ITEMS_BEFORE_SPRAY, SYSTEM_TEMPLATES } from '../checklists/systemTemplates';
import { TEXAS_SPRAY_ITEMS, TEXAS_TESTING_ITEMS } from '../checklists/texasAerobic';
import { defineSetbacks, markUnconfirmed } from './defineSetbacks';
import { CATALOGUE_SIZES, CATALOGUE_SOURCE, PUMPING_ROWS, PUMPING_SOURCE } from './sharedTables';

export const TEXAS_PACK: CodePack = {
  formatVersion: 1,
  id: 'texas',
  name: 'Texas',
  version: '2027.1',
  changeSummary: 'Setbacks, tank flow bands and aerobic testing items based on 30 TAC 285.',
  systemTemplates: {
    ...SYSTEM_TEMPLATES,
    aerobic: [...AEROBIC_ITEMS_BEFORE_SPRAY, ...TEXAS_SPRAY_ITEMS, ...TEXAS_TESTING_ITEMS],
  },
  serviceIntervalMonths: { aerobic: 4 },
  setbacks: defineSetbacks({
    'Private well': { tank: 50, field: 100, spray: 100 },
    'Public well': { tank: markUnconfirmed(50), field: 150, spray: markUnconfirmed(150) },
    'Stream, pond or lake': { tank: markUnconfirmed(50), field: 75, spray: 50 },
    'Building foundation': { tank: markUnconfirmed(5), field: markUnconfirmed(5) },
    'Property line': {
      tank: markUnconfirmed(5),
      field: markUnconfirmed(5),
      spray: { distanceFt: 20, note: 'Unconfirmed. One source gives 10 ft; the larger is shown.' },
    },
    'Pressure water line': {
      tank: markUnconfirmed(10),
      field: markUnconfirmed(10),
      spray: { distanceFt: 10, note: 'Unconfirmed. Applies to a public line.' },
    },
    'In-ground pool': {
      tank: markUnconfirmed(5),
      field: markUnconfirmed(5),
      spray: markUnconfirmed(25),
    },
    'Edwards Aquifer recharge feature': {
      tank: markUnconfirmed(50),
      field: markUnconfirmed(150),
      spray: markUnconfirmed(150),
    },
  }),
  tankTable: [
    { bedrooms: 1, minGallons: 750 },
    { bedrooms: 2, minGallons: 750 },
    { bedrooms: 3, minGallons: 1000 },
    { bedrooms: 4, minGallons: 1250 },
    { bedrooms: 5, minGallons: 1250 },
    { bedrooms: 6, minGallons: 1312.5 },
  ],
  baseFlowGpd: 75,
  flowPerBedroomGpd: 75,
  // Required by the format and unused, because the bands apply. It repeats the 2.5 Q band.
  retentionDays: 2.5,
  tankFlowBands: [
    { maxFlowGpd: 250, baseGallons: 750, gallonsPerGpd: 0 },
    { maxFlowGpd: 350, baseGallons: 1000, gallonsPerGpd: 0 },
    { maxFlowGpd: 500, baseGallons: 1250, gallonsPerGpd: 0 },
    { maxFlowGpd: 1000, baseGallons: 0, gallonsPerGpd: 2.5 },
    { baseGallons: 1750, gallonsPerGpd: 0.75 },
  ],
  catalogueSizes: CATALOGUE_SIZES,
  pumping: PUMPING_ROWS,
  sources: {
    setbacks: {
      source: '30 TAC 285.91 Table X, from secondary sources',
      isVerified: false,
      notes: ['A distance marked Unconfirmed was not found in any copy of the rule.'],
    },
    tankSizing: {
      source: '30 TAC 285.91 Tables II and III, from one AI-assisted secondary source',
      isVerified: false,
      notes: [
        'These figures are for septic tanks, not aerobic units.',
        'A large house takes a higher flow than its bedrooms give: three bedrooms over 2,500 sq ft count as four. Enter the design flow when you know it.',
        'Flows assume no water-saving devices, and only the flow for five bedrooms is confirmed by the source. One bedroom has the flow of two, 225 gal/day.',
        'The chapter covers flows up to 5,000 gal/day.',
        'Texas evaluates sites by soil class (30 TAC 285.30).',
      ],
    },
    catalogue: CATALOGUE_SOURCE,
    pumping: PUMPING_SOURCE,
  },
};
