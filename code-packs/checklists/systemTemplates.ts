import type { CodePack } from '@/domain/codePack';

import { BUILDING_ITEMS } from './building';
import { DISPERSAL_ITEMS } from './dispersal';
import { DRAINFIELD_ITEMS } from './drainfield';
import { DRIP_ITEMS } from './drip';
import { LATERAL_ITEMS } from './laterals';
import { MOUND_ITEMS } from './mound';
import { PUMP_ITEMS } from './pump';
import { SITE_ITEMS } from './site';
import { SPRAY_ITEMS } from './spray';
import { TANK_ITEMS } from './tank';
import { TREATMENT_UNIT_ITEMS } from './treatmentUnit';

const COMMON_ITEMS = [...BUILDING_ITEMS, ...SITE_ITEMS, ...TANK_ITEMS];

export const AEROBIC_ITEMS_BEFORE_SPRAY = [...COMMON_ITEMS, ...TREATMENT_UNIT_ITEMS, ...PUMP_ITEMS];

/** Sections follow the wastewater, from the building to the soil. */
export const SYSTEM_TEMPLATES: CodePack['systemTemplates'] = {
  gravity: [...COMMON_ITEMS, ...DRAINFIELD_ITEMS],
  pump: [...COMMON_ITEMS, ...PUMP_ITEMS, ...DRAINFIELD_ITEMS],
  aerobic: [...AEROBIC_ITEMS_BEFORE_SPRAY, ...SPRAY_ITEMS],
  mound: [...COMMON_ITEMS, ...PUMP_ITEMS, ...MOUND_ITEMS, ...LATERAL_ITEMS],
  drip: [...COMMON_ITEMS, ...PUMP_ITEMS, ...DRIP_ITEMS],
  lowPressure: [...COMMON_ITEMS, ...PUMP_ITEMS, ...LATERAL_ITEMS],
  other: [...COMMON_ITEMS, ...DISPERSAL_ITEMS],
};
