// Each function returns a step: an async function of the page.
import { fillField, getControl, getText, openTab, pressButton } from '../fixtures';

export const tapButton = (name) => (page) => pressButton(page, name);
export const tapControl = (role, name) => (page) => getControl(page, role, name).click();
export const tapTab = (name) => (page) => openTab(page, name);
export const typeText = (name, text) => (page) => fillField(page, name, text);
export const typeQuery = (text) => (page) => page.getByRole('searchbox').last().fill(text);
export const scrollToText = (text) => (page) =>
  getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
