import { buildStoredRound } from '../../test/builders';
import { buildEntitlement } from './data';
import { tapButton } from './steps';

const data = { ...buildStoredRound(), entitlement: buildEntitlement(8) };
const openPaywall = tapButton('Calculate');
const tapBuy = tapButton(/^Buy/);

export const PAYWALL_STATES = [
  { name: 'paywall', data, steps: [openPaywall], expectedText: 'Buy · £3.99' },
  {
    name: 'paywall-during-trial',
    data: buildStoredRound(),
    steps: [tapButton(/^Trial/)],
    expectedText: 'Buy · £3.99',
  },
  {
    name: 'paywall-price-loading',
    data,
    controls: { outcome: 'noResponse' },
    steps: [openPaywall],
    expectedText: /Getting the price/,
  },
  {
    name: 'paywall-buying',
    data,
    controls: { outcome: 'noResponse' },
    steps: [openPaywall, tapBuy],
    expectedText: 'Buying…',
  },
  {
    name: 'paywall-pending',
    data,
    controls: { outcome: 'pending' },
    steps: [openPaywall, tapBuy],
    expectedText: /Waiting for approval/,
  },
  {
    name: 'paywall-cancelled',
    data,
    controls: { outcome: 'cancelled' },
    steps: [openPaywall, tapBuy],
    expectedText: /Cancelled/,
  },
  {
    name: 'paywall-refused',
    data,
    controls: { outcome: 'refuse' },
    steps: [openPaywall, tapBuy],
    expectedText: /refused the purchase/,
  },
  {
    name: 'paywall-unreachable',
    data,
    controls: { outcome: 'unreachable' },
    steps: [openPaywall, tapBuy],
    expectedText: /Store unreachable/,
  },
  {
    name: 'paywall-nothing-to-restore',
    data,
    steps: [openPaywall, tapButton('Restore')],
    expectedText: /Nothing to restore/,
  },
  {
    name: 'paywall-reconnect',
    data: { ...data, entitlement: buildEntitlement(8, true) },
    controls: { outcome: 'unreachable' },
    steps: [openPaywall],
    expectedText: 'Reconnect to carry on',
  },
];
