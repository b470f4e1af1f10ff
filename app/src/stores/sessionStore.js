import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { defaultServerAddress } from '../native/serverAddress';

const SIGNED_OUT = {
  token: null,
  member: null,
  organisation: null,
  removedFrom: null,
  wasDeleted: false,
  isCapturingOffline: false,
};

/**
 * Who is signed in. After an expiry the token is gone, and the member stays with their outbox.
 * After a removal the organisation is gone too, and `removedFrom` is its name.
 * `stores` outlasts sign-out, because the server no longer tells a removed member where they were.
 */
export const useSession = create(
  persist(() => ({ serverUrl: defaultServerAddress, stores: [], ...SIGNED_OUT }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Reads the stored session, unless that has been done. */
export const restoreSession = async () =>
  useSession.persist.hasHydrated() || useSession.persist.rehydrate();

export const startSession = ({ serverUrl, token, member, organisation }) =>
  useSession.setState({ ...SIGNED_OUT, serverUrl, token, member, organisation });

/** The server no longer takes the token. Only a member who still has a team may capture on. */
export function expireSession({ removed, deleted }) {
  const { member, organisation } = useSession.getState();
  const hasLostTeam = removed && organisation;
  const lost = { member, removedFrom: organisation?.name, wasDeleted: deleted };
  useSession.setState(hasLostTeam ? { ...SIGNED_OUT, ...lost } : { token: null });
}

export const setCapturingOffline = (isCapturingOffline) =>
  useSession.setState({ isCapturingOffline });

export const endSession = () => useSession.setState(SIGNED_OUT);

/** The stores on this phone that belong to `member`, one for each organisation that they were in. */
export const storesOf = (member) =>
  useSession.getState().stores.filter((store) => store.member.id === member.id);

const storesWithout = ({ file }) =>
  useSession.getState().stores.filter((store) => store.file !== file);

/**
 * Each account has its own store, so the next person on the phone neither sees nor sends it. It is
 * found by e-mail address: whoever joined after a restored backup was taken must sign up again, and
 * still has captures to send.
 */
export function rememberStore({ member, organisation }) {
  const known = useSession
    .getState()
    .stores.find(
      (store) => store.member.email === member.email && store.organisation.id === organisation.id,
    );
  const store = {
    // The browser's SQLite takes paths of at most 64 characters.
    file: known?.file ?? `${member.id}-${organisation.id.slice(0, 8)}.db`,
    member: { id: member.id, email: member.email },
    organisation: { id: organisation.id },
  };
  useSession.setState({ stores: [...storesWithout(store), store] });
  return store;
}

/** Resolves once the new name is stored. */
export const moveStore = (store, file) =>
  useSession.setState({ stores: [...storesWithout(store), { ...store, file }] });

export const forgetStore = (store) => useSession.setState({ stores: storesWithout(store) });
