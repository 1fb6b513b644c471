import { defineSection } from './defineSection';

export const TANK_ITEMS = defineSection('Septic tank', [
  {
    key: 'tank.access',
    label: 'Access openings and risers in good condition',
    notes: {
      Buried:
        'The tank openings are buried and must be dug up for service. Install risers to ground level.',
      'Riser leaks':
        'A riser is cracked or unsealed and lets in groundwater and soil. Reseal or replace it.',
      'Not accessible':
        'The tank could not be opened, so its interior was not inspected. Have it uncovered and inspected.',
    },
  },
  {
    key: 'tank.lids',
    label: 'Lids secure and childproof',
    notes: {
      'Not secured':
        'A lid can be opened without tools, and a fall into the tank can be fatal. Secure it immediately.',
      Cracked:
        "A lid is cracked and could give way under a person's weight. Keep everyone off it and replace it immediately.",
      'Poor seal':
        'A lid does not seal, letting odors out and rainwater in. Replace the gasket or the lid.',
    },
  },
  {
    key: 'tank.watertight',
    label: 'Tank watertight and structurally sound',
    notes: {
      Cracked:
        'The tank is cracked and may leak. Have it pumped and examined, then repaired or replaced.',
      Corroded:
        'The tank is corroded above the water line, which weakens its top. Keep loads off it and have a contractor assess it for replacement.',
      Roots:
        'Roots have entered the tank through a joint or opening. Remove them and seal the point of entry.',
      'Water entering':
        'Groundwater is leaking into the tank and adds to the load on the system. Have the leak located and sealed.',
    },
  },
  {
    key: 'tank.inlet-baffle',
    label: 'Inlet baffle in place and sound',
    notes: {
      Corroded:
        'The inlet baffle is deteriorating. Replace it with a sanitary tee at the next service.',
      Missing:
        'The inlet baffle is missing, so incoming flow stirs up settled solids. Install a sanitary tee.',
      Blocked:
        'The inlet is partly blocked by paper or grease. Have it cleared, and keep wipes and grease out of the drains.',
    },
  },
  {
    key: 'tank.outlet-baffle',
    label: 'Outlet baffle in place and sound',
    notes: {
      Corroded:
        'The outlet baffle is deteriorating and may soon let solids leave the tank. Replace it with a sanitary tee.',
      Missing:
        'The outlet baffle is missing, so solids can leave the tank and clog the rest of the system. Install a sanitary tee promptly.',
      'Solids at outlet':
        'Solids were found in the outlet pipe. Pump the tank and have the downstream components checked for clogging.',
    },
  },
  {
    key: 'tank.effluent-filter',
    label: 'Effluent filter in place and clean',
    notes: {
      Clogged:
        'The effluent filter is clogged and could cause a backup. Clean it now and at every service.',
      'Not fitted':
        'The outlet has no effluent filter. Consider adding one to keep solids out of the disposal area.',
      Damaged:
        'The effluent filter is damaged or does not seat, so solids can pass it. Replace it.',
    },
  },
  {
    key: 'tank.liquid-level',
    label: 'Liquid level at the outlet invert',
    notes: {
      'Level high':
        'The liquid stands above the outlet pipe, which points to a blockage or a saturated disposal area. Have the cause found and corrected.',
      'Level low':
        'The liquid stands below the outlet pipe, which suggests a leak unless the tank was just pumped. Have the tank tested for watertightness.',
      'High-water marks':
        'Marks above the normal level show that the tank has been overfull. Have the outlet and the disposal area evaluated.',
    },
  },
  {
    key: 'tank.solids',
    label: 'Sludge and scum within limits',
    notes: {
      'Pump now':
        'Sludge and scum have built up enough to risk carrying over from the tank. Have the tank pumped now.',
      'Pump soon':
        'Sludge and scum are approaching the level at which pumping is due. Schedule a pumping.',
      'Grease or wipes':
        'The tank holds heavy grease or items that do not break down. Have it pumped, and put these in the trash from now on.',
    },
  },
  {
    key: 'tank.backflow',
    label: 'No backflow into the tank',
    notes: {
      Backflow:
        'Wastewater ran back into the tank from the outlet, a sign that the disposal area is not draining. Have it evaluated for repair or replacement.',
      'Not observed':
        'The tank was not pumped during this visit, so backflow could not be checked. Have this checked at the next pumping.',
    },
  },
]);
