import { defineSection } from './defineSection';

export const DRAINFIELD_ITEMS = defineSection('Distribution and drainfield', [
  {
    key: 'drainfield.box-intact',
    label: 'Distribution box intact',
    notes: {
      Deteriorated: 'The distribution box is cracked or crumbling and lets in soil. Replace it.',
      'Not located':
        'The distribution box could not be located. Have it traced and uncovered, and add a riser for future access.',
    },
  },
  {
    key: 'drainfield.box-level',
    label: 'Distribution box level, with even flow',
    notes: {
      'Out of level':
        'The distribution box has tilted and sends most of the flow to part of the field. Level it or fit flow equalizers.',
      'Outlet blocked':
        "One of the box's outlets takes no flow. Have that line cleared and recheck the distribution.",
    },
  },
  {
    key: 'drainfield.box-solids',
    label: 'Distribution box free of solids',
    notes: {
      Solids:
        'Solids have reached the distribution box. Clean the box, pump the tank and check the outlet baffle.',
      Roots: 'Roots have grown into the distribution box. Remove them and seal the openings.',
      Flooded:
        "Water stands above the box's outlets, so the lines are not draining. Have the drainfield evaluated.",
    },
  },
  {
    key: 'drainfield.lines',
    label: 'Drain lines located and undamaged',
    notes: {
      'Not located':
        'The drain lines could not be located, so their condition is unknown. Have them traced and marked.',
      Crushed:
        'A drain line is crushed or broken. Have the damaged length replaced and keep vehicles off the field.',
      Settled:
        'The ground has settled along the trenches and collects rainwater. Fill the low spots with topsoil and reseed.',
    },
  },
  {
    key: 'drainfield.ponding',
    label: 'No ponding or soft ground over the field',
    notes: {
      Ponding:
        'Wastewater is ponding over the drainfield, which shows that it is failing. Keep people and pets away and have it evaluated for replacement.',
      'Soft ground':
        'The ground over the drainfield is soft and wet. Reduce water use and have it rechecked in dry weather.',
    },
  },
  {
    key: 'drainfield.aggregate',
    label: 'Aggregate dry when probed',
    notes: {
      'Partly saturated':
        'Probing found standing liquid in part of the drainfield, so its capacity is reduced. Spread out water use and have the distribution checked.',
      Saturated:
        'Probing found the trenches full of liquid. Have a designer evaluate the drainfield for replacement.',
      'Black buildup':
        'The stone is coated with black slime that slows absorption. Reduce the load and plan for drainfield repair.',
    },
  },
  {
    key: 'drainfield.flow-test',
    label: 'Field accepts a flow test',
    notes: {
      'Slow to accept':
        'The drainfield took the test water slowly. Have a full hydraulic load test done to measure its remaining capacity.',
      'Did not accept':
        'Water backed up or surfaced during the flow test. Have the drainfield evaluated for repair or replacement.',
      'Home vacant':
        'The home has been vacant, so the test may not reflect normal use. Have the system rechecked once the home is occupied.',
    },
  },
]);
