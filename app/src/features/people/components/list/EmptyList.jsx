import { useNavigation } from '@react-navigation/native';
import { EmptyView } from '../../../../design-system';
import { useSyncStatus } from '../../../../hooks/device';
import * as ROUTE from '../../../../navigation/routeNames';

const NONE_YET = {
  lead: {
    icon: 'account-star-outline',
    title: 'No leads yet',
    message: 'Scan a business card or type one in. It works with no signal too.',
  },
  contact: {
    icon: 'card-account-details-outline',
    title: 'No contacts yet',
    message: 'Contacts are the people you keep in touch with. Capture one, or convert a lead.',
  },
};

// Until the first download ends, an empty phone says nothing about what the team has.
function notDownloaded(kind, { online, signedOut, lastError }) {
  if (online && !signedOut && !lastError) {
    return {
      icon: 'cloud-download-outline',
      title: `Downloading your ${kind}s`,
      message: 'They appear here as they arrive. You can capture meanwhile.',
    };
  }
  return {
    icon: 'cloud-off-outline',
    title: `Your ${kind}s are not downloaded yet`,
    message: 'They arrive once this phone reaches the server. You can capture meanwhile.',
  };
}

export function EmptyList({ kind, hasOthers, onShowAll }) {
  const navigation = useNavigation();
  const status = useSyncStatus();

  if (hasOthers) {
    return (
      <EmptyView
        icon="magnify"
        tone="neutral"
        title={`No matching ${kind}s`}
        message="Try another spelling, or fewer filters."
        action={{ label: `Show all ${kind}s`, variant: 'secondary', onPress: onShowAll }}
      />
    );
  }
  if (!status) return null;
  return (
    <EmptyView
      {...(status.lastSyncedAt ? NONE_YET[kind] : notDownloaded(kind, status))}
      action={{
        label: 'Capture',
        icon: 'camera-plus-outline',
        onPress: () => navigation.navigate(ROUTE.CAPTURE, { kind }),
      }}
    />
  );
}
