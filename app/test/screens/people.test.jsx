import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, RefreshControl } from 'react-native';
import { phone } from '../phone';
import { killApp, openedDevice, startApp, tap } from './startApp';

afterEach(async () => {
  await killApp();
  jest.restoreAllMocks();
});

async function startWithLead(values) {
  await startApp();
  await act(() =>
    openedDevice().people.create({
      kind: 'lead',
      first_name: 'Noor',
      phone: '020 7946 0555',
      ...values,
    }),
  );
  await screen.findByText('Noor');
}

/** Gives the function that presses Android's Back: the newest listener is asked first. */
function watchBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => void [...listeners].reverse().some((listener) => listener()));
}

test('pulling the list down syncs', async () => {
  await startWithLead();
  const now = jest.spyOn(openedDevice().sync, 'now');
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());
  expect(now).toHaveBeenCalled();
});

test('a lead is called, followed up and converted', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await startWithLead();
  await tap(/Noor/);
  await tap('Call');
  expect(openURL).toHaveBeenCalledWith('tel:+442079460555');

  await tap('Log call');
  fireEvent.changeText(await screen.findByLabelText('Outcome'), 'Wants prices');
  await tap('Tomorrow', 'checkbox');
  await tap('Save');
  await screen.findByRole('button', { name: 'Status: Contacted' });

  await tap('Convert to Contact');
  fireEvent.changeText(await screen.findByLabelText('Deal value'), '5');
  await tap('Convert');
  expect(await screen.findByText('Converted to a contact')).toBeOnTheScreen();
});

test('an address opens the mail app, and a phone without one says so', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));
  await startWithLead({ email: 'noor+fair@visitor.example' });
  await tap(/Noor/);
  await tap(/noor\+fair/);
  expect(openURL).toHaveBeenCalledWith('mailto:noor%2Bfair@visitor.example');
  expect(await screen.findByText('No mail app could be opened.')).toBeOnTheScreen();
});

// In a German locale iOS's decimal keypad has only a comma, and Android's often only a point.
test.each(['1250,50', '1250.50'])('the decimal keypad’s %s is read as typed', async (typed) => {
  phone.locales = [{ languageTag: 'de-DE', regionCode: 'DE' }];
  await startWithLead();
  await tap(/Noor/);
  await tap('Convert to Contact');
  const amount = await screen.findByLabelText('Deal value');
  expect(amount.props.inputMode).toBe('decimal');
  fireEvent.changeText(amount, typed);
  await tap('Convert');
  await screen.findByText('Converted to a contact');
  const [lead] = await openedDevice().people.list({ kind: 'lead' });
  expect(lead.deal_value_cents).toBe(125_050);
});

test('Back closes a sheet before its screen, and asks before it drops typed text', async () => {
  const pressBack = watchBackButton();
  await startWithLead();
  await tap(/Noor/);
  await tap('Log follow-up');
  const outcome = await screen.findByLabelText('Outcome');
  await act(async () => fireEvent.changeText(outcome, 'Wants prices'));

  await pressBack();
  await screen.findByText('Discard this follow-up?');
  await pressBack();
  await waitFor(() => expect(screen.queryByText('Discard this follow-up?')).toBeNull());
  expect(screen.getByLabelText('Outcome')).toHaveDisplayValue('Wants prices');

  await pressBack();
  await tap('Discard');
  expect(await screen.findByRole('button', { name: 'Status: New' })).toBeOnTheScreen();
});
