import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { DesignProvider } from '../design-system';
import { useOfflineCopy } from '../native/offlineCopy';
import { AppNavigator } from '../navigation/AppNavigator';
import { AuthNavigator } from '../navigation/AuthNavigator';
import { useSession } from '../stores/sessionStore';
import { Crash } from './Crash';
import { DeviceGate } from './DeviceGate';
import { queryClient } from './queryClient';

function Screens() {
  const [isRestored, setRestored] = useState(false);
  const { token, organisation, isCapturingOffline } = useSession();
  useEffect(() => {
    useSession.persist.rehydrate().then(() => setRestored(true));
  }, []);
  useOfflineCopy({ isShown: isRestored, isSignedIn: Boolean(token || isCapturingOffline) });

  if (!isRestored) return null;
  if (!organisation || !(token || isCapturingOffline)) return <AuthNavigator />;
  return (
    <DeviceGate>
      <AppNavigator />
    </DeviceGate>
  );
}

export default function App() {
  return (
    <QueryClientProvider client={queryClient}>
      <DesignProvider>
        <ErrorBoundary FallbackComponent={Crash}>
          <Screens />
        </ErrorBoundary>
      </DesignProvider>
    </QueryClientProvider>
  );
}
