import { EmptyView, Screen } from '../design-system';
import { useTeam } from '../hooks/device';

/** Guards a pushed screen, since the user's role can change while it is open. */
export const forRole = (isAllowed, Content) =>
  function GuardedScreen(props) {
    if (isAllowed(useTeam().me)) return <Content {...props} />;
    return (
      <Screen title="Not available">
        <EmptyView
          icon="lock-outline"
          title="Your role has changed"
          message="This page is no longer open to you. An organiser can change your role."
          action={{ label: 'Go back', onPress: () => props.navigation.goBack() }}
        />
      </Screen>
    );
  };
