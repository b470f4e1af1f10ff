import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { defaultServerAddress } from '../native/serverAddress';

const SIGNED_OUT = { token: null, member: null, organisation: null, isCapturingOffline: false };

/** Who is signed in. After an expiry the token is gone, and the member stays with their outbox. */
export const useSession = create(
  persist(() => ({ serverUrl: defaultServerAddress, ...SIGNED_OUT }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const startSession = ({ serverUrl, token, member, organisation }) =>
  useSession.setState({ serverUrl, token, member, organisation, isCapturingOffline: false });

export const expireSession = () => useSession.setState({ token: null });

export const endSession = () => useSession.setState(SIGNED_OUT);
