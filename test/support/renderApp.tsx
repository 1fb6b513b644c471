import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { loadAppStores } from '@/stores/loadAppStores';

import { buildInspection, seedRecords } from './builders';
import { createTestServices } from './createTestServices';
import { installFakeClock } from './fakeClock';
import { testViews } from './testViews';

configure({ asyncUtilTimeout: 3000 });

// Navigators update state from timers.
installFakeClock();

/** Lets the promises of the in-memory services resolve, and renders the result. */
export function flushPromises() {
  return act(() => new Promise(setImmediate));
}

/** Mounts the real app on whatever `services` already store, as a launch does. */
export async function launchApp(services) {
  render(<App services={{ ...services, views: testViews }} />);
  await screen.findAllByRole('heading');
  await flushPromises();
}

export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Stores the records, then launches. `profile: null` gives the first run. */
export async function renderApp({ services = createTestServices(), ...records } = {}) {
  await seedRecords(services, records);
  await launchApp(services);
  return { services };
}

/** Launches with one inspection, and opens it on `tab`. */
export async function renderInspection({ inspection = buildInspection(), tab, ...options } = {}) {
  const { services } = await renderApp({ ...options, inspections: [inspection] });
  await openInspection(inspection.details.address);
  if (tab) await pressTab(tab);
  return { services, inspection };
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export const pressButton = (name) => pressControl('button', name);
export const pressTab = (name) => pressControl('tab', name);

export async function openInspection(address) {
  fireEvent.press(await screen.findByText(address.split(',')[0]));
  await flushPromises();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

/** Chooses in a `SelectField`, whose picker is a wheel behind a button on iOS. */
export async function selectOption(label, optionLabel) {
  const wheelButton = screen.queryByRole('button', { name: new RegExp(`^${label}, `) });
  if (wheelButton && !wheelButton.props.accessibilityState.expanded) fireEvent.press(wheelButton);
  const picker = screen.UNSAFE_root.find(
    ({ props }) => props.prompt === label && props.onValueChange && Array.isArray(props.children),
  );
  const option = picker.props.children.find((child) => child.props.label === optionLabel);
  fireEvent(picker, 'valueChange', option.props.value);
  await flushPromises();
}

export async function fillNewInspection(address = '12 Oak St') {
  await pressButton('New inspection');
  await typeText('Property address', address);
  await typeText('Client name', 'Sample Client');
}

export async function changeSystemType(label) {
  await pressButton('Inspection options');
  await pressButton('Edit details');
  await selectOption('System type', label);
  await pressButton('Save');
}

/** Reads what is stored, as the next launch would. */
export async function readStoredInspection(services, id) {
  const keyValueStore = { ...services.keyValueStore, setItem: async () => {} };
  const stores = await loadAppStores({ ...services, keyValueStore });
  return stores.inspections.readInspection(id);
}
