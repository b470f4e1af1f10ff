import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { refresh } from '../../src/app/queryClient';
import { STORE } from '../../src/hooks/cacheKeys';
import { startSession, useSession } from '../../src/stores/sessionStore';
import { phone } from '../phone';
import { killApp, openedDevice, startApp, tap } from './startApp';

afterEach(async () => {
  await killApp();
  jest.restoreAllMocks();
});

async function startAsOrganiser() {
  await startApp();
  const device = openedDevice();
  const team = await device.team();
  const me = { ...team.me, role: 'organiser' };
  jest.spyOn(device, 'team').mockResolvedValue({ ...team, me, members: [me] });
  await act(() => refresh(STORE));
  return device;
}

test('a screen that crashes offers a restart, which keeps the outbox', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startApp();
  const device = openedDevice();
  await act(() =>
    device.people.create({ kind: 'lead', first_name: 'Ada', phone: '020 7946 0001' }),
  );
  jest.spyOn(device.events, 'list').mockResolvedValue([{ id: 'broken', name: 'No dates' }]);
  await act(() => refresh(STORE));
  await tap('More', 'tab');
  await tap(/Events/);

  await screen.findByText('Something went wrong');
  await tap('Restart the app');
  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
});

test('a removed member is left with their unsent work and no records', async () => {
  await startApp();
  const device = openedDevice();
  await act(() =>
    device.people.create({ kind: 'lead', first_name: 'Ada', phone: '020 7946 0001' }),
  );
  await act(async () => device.sync.noteSignedOut({ removed: true }));

  await screen.findByText('You were removed from Sample Ltd');
  expect(screen.queryByText('Keep capturing offline')).toBeNull();
  await screen.findByText(/Sign in to read what you typed/);
  expect(screen.queryByRole('button', { name: /1 unsent change/ })).toBeNull();

  await act(async () => startSession({ ...useSession.getState(), token: 'sample' }));
  await tap(/1 unsent change/);
  await screen.findByText(/Phone: 020 7946 0001/);
  const [{ sqlite }] = phone.databases.values();
  expect(sqlite.prepare('SELECT id FROM people').all()).toEqual([]);
});

test('the invitation goes to the phone’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const device = await startAsOrganiser();
  jest.spyOn(device.api, 'team').mockResolvedValue({ members: [], invite_code: 'ACDE3467' });
  await tap('More', 'tab');
  await tap(/Team/);
  await tap('Share invitation');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Invite code: ACDE3467') });
});

test('the charts carry their numbers as text', async () => {
  const device = await startAsOrganiser();
  jest.spyOn(device.api, 'reportOnPipeline').mockResolvedValue({
    by_status: { new: 3, contacted: 0, qualified: 0, won: 1, lost: 0 },
    by_assignee: [{ assignee_id: null, count: 4 }],
    overdue: 0,
    won: [{ currency: 'EUR', cents: 300000 }],
  });
  await tap('Reports', 'tab');
  expect(await screen.findByLabelText('New: 3, 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unassigned: 4, 100%')).toBeOnTheScreen();
});
