// A day at the stand, and its evening: what happens to the camera, and how many taps it takes.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../phone';
import { killApp, openedDevice, startApp, tap } from './startApp';

const FIRST_NAMES = 'Anna Ben Clara David Emma Felix Greta Henry Irene James'.split(' ');
const LAST_NAMES = 'Archer Brandt Costa Dubois Eriksen'.split(' ');

function visitor(number) {
  const name = [FIRST_NAMES[number % 10], LAST_NAMES[Math.floor(number / 10)]];
  const email = `${name.join('.').toLowerCase()}@brightkeel.example`;
  return { email, lines: [name.join(' '), 'Brightkeel Ltd', email] };
}

const visitors = (count) => Array.from({ length: count }, (_, number) => visitor(number));
const emailsOf = (people) => people.map(({ email }) => email).sort();
const leads = () => openedDevice().people.list({ kind: 'lead' }, { limit: 100 });

// Queries by role walk the whole tree, which is too slow for so many cards.
async function press(label) {
  const control = await screen.findByLabelText(label, {}, { interval: 5 });
  await act(async () => void fireEvent.press(control));
}

async function photograph({ lines }) {
  phone.showCard(lines);
  await screen.findByText('Fit the card or badge in the frame', {}, { interval: 5 });
  await press('Take photo');
}

afterEach(async () => {
  expect(phone.crashes).toEqual([]);
  await killApp();
});

// The flow is the same on both, and one long run is enough.
const DAY = Platform.OS === 'android' ? 50 : 3;

test(`one camera serves ${DAY} cards, and a retake from Drafts`, async () => {
  const [late, ...queue] = visitors(DAY);
  await startApp();
  await tap('Capture', 'tab');
  await tap('Scan card');
  await photograph({ lines: late.lines.slice(0, 2) });
  await tap('Finish later');
  for (const next of queue) {
    await photograph(next);
    await screen.findByText('Card read', {}, { interval: 5 });
    await press('Save and scan next');
  }

  await tap('Drafts, 1');
  await tap(/^Anna Archer/);
  await tap('Retake');
  await photograph(late);
  await screen.findByDisplayValue(late.email);
  await tap('Save and scan next');
  await screen.findByText(`${DAY} saved today`);
  await photograph({ lines: [] });
  await screen.findByText(/No details could be read/);

  expect(emailsOf(await leads())).toEqual(emailsOf([late, ...queue]));
  expect(phone.cameraMounts).toBe(1);
});

test('each return to the camera sees text, on the one worklet runtime', async () => {
  await startApp();
  await tap('Capture', 'tab');
  phone.showCard(visitor(0).lines);
  for (let visit = 0; visit < 2; visit++) {
    await tap('Scan card');
    await screen.findByText('Fit the card or badge in the frame');
    act(() => void phone.deliverFrame());
    expect(screen.getByText('Text in view. Take the photo.')).toBeOnTheScreen();
    await tap('Back');
  }
  expect([phone.cameraMounts, phone.workletRuntimes]).toEqual([2, 1]);
});

test('a doubtful name is one check, on a form that the last card’s message leaves clear', async () => {
  await startApp();
  await tap('Capture', 'tab');
  await tap('Scan card');
  await photograph(visitor(0));
  await screen.findByText('Card read');
  await tap('Save and scan next');
  await screen.findByText('Anna Archer saved');

  await photograph({ lines: ['Clara Dubois', 'Orla Pumps Ltd', 'henrik.olsen@orla.example'] });
  await screen.findByText('Check 3 fields');
  expect(screen.queryByText('Anna Archer saved')).toBeNull();
  expect(screen.getAllByText('The e-mail address spells another name.')).toHaveLength(1);
  await tap('Name is right');
  await screen.findByText('Check 1 field');
});

test('a stack of 30 takes 34 taps', async () => {
  const pile = visitors(30);
  await startApp();
  await tap('Capture', 'tab');
  await tap('Scan a stack');
  for (const card of pile) await photograph(card);
  await screen.findByText('30 cards');
  await tap('Review');
  await tap('Save 30 ready cards');
  await screen.findByText('The stack is done');
  expect(emailsOf(await leads())).toEqual(emailsOf(pile));
});

test('the stack shows what its forms did, without waiting for its duplicate check', async () => {
  const [ready, saved, changed] = visitors(3);
  await startApp();
  await tap('Capture', 'tab');
  await tap('Scan a stack');
  await photograph(ready);
  for (const { lines } of [saved, changed]) await photograph({ lines: lines.slice(0, 2) });
  await tap('Review');
  await screen.findByText('1 ready · 2 to check');
  await tap('Open Ben Archer');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), saved.email);
  await tap('Save and check next');
  await screen.findByDisplayValue('Clara');
  fireEvent.changeText(screen.getByLabelText('First name'), 'Klara');
  openedDevice().people.duplicates = () => new Promise(() => {});
  await tap('Skip');

  await screen.findByText('Klara Archer');
  expect(screen.queryByText('Ben Archer')).toBeNull();
  expect(screen.getByText('1 ready · 1 to check')).toBeOnTheScreen();
});

test('a blank card in a stack says so, and what to do', async () => {
  await startApp();
  await tap('Capture', 'tab');
  await tap('Scan a stack');
  await photograph({ lines: [] });
  await tap('Review');
  await screen.findByText('Nothing read');
  expect(screen.getByText('Open it to type the details, or retake the photo.')).toBeOnTheScreen();

  await tap('Open Scanned card');
  fireEvent.changeText(await screen.findByLabelText('Company'), 'Brightkeel Ltd');
  await tap('Skip');
  await screen.findByText('No name');
});

test('a stack that is killed while it is saved loses and doubles nothing', async () => {
  const pile = visitors(6);
  await startApp();
  await tap('Capture', 'tab');
  await tap('Scan a stack');
  for (const card of pile) await photograph(card);
  await tap('Review');
  const { people } = openedDevice();
  const { create } = people;
  const dying = new Promise((resolve) => {
    let saves = 0;
    people.create = (...args) => (++saves <= 2 ? create(...args) : new Promise(() => resolve()));
  });
  await tap('Save 6 ready cards');
  await dying;
  await killApp();

  await startApp();
  await tap(/4 drafts to finish/);
  await tap(/^Stack/);
  await tap('Save 4 ready cards');
  await screen.findByText('The stack is done');
  expect(emailsOf(await leads())).toEqual(emailsOf(pile));
});
