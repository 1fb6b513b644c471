import { defineSection } from './defineSection';

export const PUMP_ITEMS = defineSection('Pump and controls', [
  {
    key: 'pump.tank',
    label: 'Pump tank watertight and free of solids',
    notes: {
      Leaking: 'The pump tank is not watertight. Have the leak located and sealed.',
      Solids:
        'Solids have collected in the pump tank and can damage the pump. Have it cleaned and check the upstream filter.',
    },
  },
  {
    key: 'pump.motor',
    label: 'Pump runs at its rated current',
    unit: 'A',
    notes: {
      'Does not run':
        'The pump did not run when tested, so sewage may back up. Limit water use and have it repaired or replaced immediately.',
      'High current':
        'The pump draws more current than its rating, a sign of wear or a blockage. Have it pulled and serviced.',
      'Weak flow':
        'The pump runs but moves little water. Have its intake, impeller and discharge line checked.',
    },
  },
  {
    key: 'pump.floats',
    label: 'Floats move freely and switch correctly',
    notes: {
      Tangled: 'A float is tangled or fouled and cannot move freely. Clean it and secure its cord.',
      'Switch failed': 'A float switch did not respond when lifted. Replace it.',
      'Set wrong':
        'The floats are not set at the design heights. Have them reset to the approved design.',
    },
  },
  {
    key: 'pump.alarm',
    label: 'Audible and visual alarm work',
    notes: {
      'No alarm':
        'The system has no high-water alarm, so a pump failure would go unnoticed. Have one installed.',
      'Does not work':
        'The high-water alarm did not activate when tested. Have it repaired promptly.',
      'Light or buzzer out':
        "Only one of the alarm's light and buzzer works. Replace the failed part.",
    },
  },
  {
    key: 'pump.alarm-circuit',
    label: 'Alarm on its own circuit',
    notes: {
      'Shared circuit':
        "The alarm shares the pump's circuit, so one tripped breaker silences it too. Have an electrician put it on a separate circuit.",
      'Not labeled':
        'The pump and alarm breakers are not labeled, so their circuits could not be confirmed. Have them traced and labeled.',
    },
  },
  {
    key: 'pump.wiring',
    label: 'Wiring and control panel sealed and sound',
    notes: {
      'Exposed wiring':
        'Wiring or splices are exposed to moisture, which is a shock hazard. Have an electrician enclose them promptly.',
      'Corroded panel':
        'Sewer gas or moisture is corroding the control panel. Seal the conduit and replace the damaged parts.',
      'Extension cord':
        'The pump is powered by an extension cord. Have an electrician install permanent wiring.',
    },
  },
  {
    key: 'pump.check-valve',
    label: 'Check valve and discharge piping sound',
    notes: {
      'Valve leaks':
        'The check valve lets water run back after each dose, so the pump runs more than it should. Replace the valve.',
      'Pipe leaks':
        'The discharge piping leaks when the pump runs. Have the leaking joint repaired.',
    },
  },
  {
    key: 'pump.dose',
    label: 'Dose settings match the design',
    notes: {
      'Differs from design':
        'The dose volume or timer differs from the approved design. Have a service provider reset it.',
      'Timer bypassed':
        'The timer has been bypassed, which can overload the soil. Have automatic dosing restored.',
      'Design unknown':
        'No design settings were available for comparison. Obtain them from the designer or the permitting office.',
    },
  },
]);
