import { defineSection } from './defineSection';

export const BUILDING_ITEMS = defineSection('Records and building', [
  {
    key: 'building.records',
    label: 'Permit and drawing reviewed and match the site',
    notes: {
      'No records':
        "No permit or as-built drawing was available, so the system's design could not be confirmed. Request the records from the local permitting office.",
      'Does not match':
        'The system found on site differs from the permit drawing. Ask the permitting office whether the changes were approved.',
      'Bedrooms added':
        'The home has more bedrooms than the system was permitted for. Have a designer confirm that the system can handle the added flow.',
    },
  },
  {
    key: 'building.fixtures',
    label: 'All fixtures drain to the system',
    notes: {
      'Laundry not connected':
        'The laundry does not drain to the septic system. Have a plumber connect it, or confirm that it is a permitted graywater system.',
      'Clear water connected':
        'A sump pump, roof drain or footing drain empties into the system and adds water it was not sized for. Redirect it away from the tank and the disposal area.',
      'Running fixture':
        'A leaking fixture sends a constant flow to the tank. Repair it promptly to avoid overloading the system.',
    },
  },
  {
    key: 'building.backup',
    label: 'Drains run freely with no sign of backup',
    notes: {
      'Slow drains':
        'Fixtures drained slowly when tested. Have the house drains and the sewer line checked and cleared.',
      'Past backup':
        'Stains at the lowest drains suggest an earlier sewage backup. Ask the owner for the repair history and have the cause confirmed.',
      'Backing up':
        'Sewage backed up into the building during the inspection. Stop using water and have the cause corrected immediately.',
    },
  },
  {
    key: 'building.bypass',
    label: 'No bypass or direct discharge',
    notes: {
      'Discharge pipe':
        'A pipe releases untreated wastewater to the ground or a ditch, which is a health hazard. Remove it and route all wastewater through the system.',
      'Unknown pipe':
        'A pipe of unknown origin ends near the system. Have it dye tested to rule out a sewage discharge.',
    },
  },
  {
    key: 'building.sewer',
    label: 'Building sewer and cleanout sound',
    notes: {
      'No cleanout':
        'No cleanout was found between the building and the tank. Install one so that the line can be inspected and cleared.',
      'Cap broken':
        'The cleanout cap is broken or missing, letting water in and sewer gas out. Replace the cap.',
      'Blocked or sagging':
        'The sewer line holds water or is partly blocked. Have it inspected by camera and repair the affected length.',
    },
  },
]);
