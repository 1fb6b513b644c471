import { defineSection } from './defineSection';

export const SITE_ITEMS = defineSection('Site', [
  {
    key: 'site.surfacing',
    label: 'No surfacing sewage or odor',
    notes: {
      'Surfacing sewage':
        'Sewage is reaching the ground surface, which is a health hazard. Keep people and pets away and have a licensed contractor repair the system immediately.',
      Odor: 'A sewage odor was noticed near the system. Have the lids, vents and disposal area checked to find its source.',
      'Lush growth':
        'Unusually green growth over the system suggests that wastewater is close to the surface. Reduce water use and recheck the area in dry weather.',
    },
  },
  {
    key: 'site.traffic',
    label: 'No traffic or structures over the system',
    notes: {
      'Vehicle traffic':
        'Vehicles have been driven or parked over the system, which compacts soil and can crush pipes. Block vehicle access to the area.',
      Structure:
        'A structure or paving covers part of the system and prevents service. Remove it, or ask the permitting office about relocating the component.',
      Livestock:
        'Livestock have trampled the ground over the system. Fence the area off and restore the grass.',
    },
  },
  {
    key: 'site.roots',
    label: 'No deep-rooted plants near the system',
    notes: {
      'Trees close':
        'Trees or large shrubs grow close enough for their roots to reach the system. Remove them or have the nearby pipes checked regularly.',
      Overgrown:
        'Heavy brush covers the system and limited this inspection. Clear it by hand and keep the area in mowed grass.',
    },
  },
  {
    key: 'site.runoff',
    label: 'Surface runoff diverted from the system',
    notes: {
      Downspouts:
        'Roof water drains toward the system and can saturate the soil. Extend the downspouts away from the area.',
      'Low ground':
        'Rainwater collects in a low area over the system. Regrade with topsoil so that it drains away.',
      Sprinklers:
        'Lawn sprinklers water the disposal area and reduce what the soil can absorb. Turn off or move those heads.',
    },
  },
  {
    key: 'site.setbacks',
    label: 'Separation distances maintained',
    notes: {
      'Close to well':
        'Part of the system appears to be closer to a well than the rules allow. Have the water tested and confirm the distance with the permitting office.',
      'Close to water':
        'Part of the system appears to be too close to surface water. Confirm the distance and ask the permitting office whether a variance is on file.',
      'Boundary unclear':
        'The property line is not marked, so its distance from the system could not be confirmed. Check it against a survey.',
    },
  },
  {
    key: 'site.reserve-area',
    label: 'Reserve area available and undisturbed',
    notes: {
      'None identified':
        'No area is set aside for a replacement system. Have a site evaluator identify one before any building or grading.',
      Disturbed:
        'The reserve area has been built on, filled or compacted. Have a site evaluator confirm that it is still usable.',
    },
  },
]);
