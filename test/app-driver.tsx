// Drives the whole App as a user does, through roles and labels.
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { App } from '@/app/app';

import { createFakeServices } from './fake-services';
import { seedStorage } from './storage-helpers';

export function advanceTimers(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function dispatchEvent(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await advanceTimers();
}

async function renderApp(services) {
  render(<App services={services} />);
  // Once for the storage read, and once for the status request that follows it.
  await advanceTimers();
  await advanceTimers();
}

export async function launchApp(storedData = {}, deviceOverrides = {}) {
  const { device, services } = createFakeServices(deviceOverrides);
  await seedStorage(storedData);
  await renderApp(services);
  return { device, services };
}

export async function relaunchApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function returnToForeground() {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(([eventName]) => eventName === 'change');
  act(() => listener('active'));
  await advanceTimers();
}

export function pressControl(role, name) {
  return dispatchEvent(screen.getByRole(role, { name }), 'press');
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return dispatchEvent(screen.getByLabelText(name), 'press');
}

export async function fillField(label, text) {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  await dispatchEvent(field, 'changeText', text);
  await dispatchEvent(field, 'blur');
}

export function getFieldValues(labelPattern) {
  return screen.queryAllByLabelText(labelPattern).map((field) => field.props.value);
}

/** Returns the picker element: the wheel in its sheet on iOS, the dialog's trigger on Android. */
export async function openPicker(label) {
  if (Platform.OS === 'ios') {
    await dispatchEvent(screen.getByLabelText(label), 'press');
    return screen.UNSAFE_getByType(Picker);
  }
  let element = screen.getByLabelText(label);
  while (element.type !== Picker) element = element.parent;
  return element;
}

export async function selectOption(label, optionLabel) {
  const picker = await openPicker(label);
  const item = picker.props.children.find((child) => child.props.label === optionLabel);
  await dispatchEvent(picker, 'valueChange', item.props.value);
  if (Platform.OS === 'ios') await pressButton('Done');
}

export async function fillPlayers(players) {
  for (const [index, [name, indexText]] of players.entries()) {
    await fillField(`Player ${index + 1} name`, name);
    await fillField(`Player ${index + 1} Handicap Index`, indexText);
  }
}

export async function fillTee(teeNumber, { name, courseRating, slope, par }) {
  await fillField(`Tee ${teeNumber} name`, name);
  await fillField(`Tee ${teeNumber} Rating`, String(courseRating));
  await fillField(`Tee ${teeNumber} Slope`, String(slope));
  await fillField(`Tee ${teeNumber} Par`, String(par));
}

/** Returns the visible texts of the result row of a player or team, in reading order. */
export function getResultTexts(name) {
  const row = screen.getByRole('button', { name: new RegExp(`^${name} has`) });
  return within(row)
    .getAllByText(/./)
    .map((text) => text.children.join('').replace(/\s/g, ' '));
}
