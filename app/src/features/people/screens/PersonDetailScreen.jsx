import { useEffect } from 'react';
import { Button, GlyphButton, Notice, QueryView, Screen } from '../../../design-system';
import { usePerson } from '../../../hooks/device';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import * as ROUTE from '../../../navigation/routeNames';
import { capitalised } from '../../../utils/labels';
import { MergeWithButton, PossibleDuplicateCard, useMergedAway } from '../../duplicates';
import { ContactTop } from '../components/detail/ContactTop';
import { LeadTop } from '../components/detail/LeadTop';
import { LinkedLeads } from '../components/detail/LinkedLeads';
import { PersonFields } from '../components/detail/PersonFields';
import { PipelineFields } from '../components/detail/PipelineFields';
import { Timeline } from '../components/detail/Timeline';
import { useDeletion } from '../deletion';
import { useReachOut } from '../useReachOut';

const DELETED = { icon: 'trash-can-outline', tone: 'neutral', title: 'Moved to Recently deleted' };

function Details({ person, navigation }) {
  const { reachOut, offer } = useReachOut();
  const isLead = person.kind === 'lead';
  const Top = isLead ? LeadTop : ContactTop;
  return (
    <>
      <Top person={person} onReachOut={reachOut} />
      {person.unsent === 'failed' ? (
        <Notice
          tone="danger"
          message="A change to this record could not be sent. Review it."
          onPress={() => navigation.navigate(ROUTE.SYNC)}
        />
      ) : null}
      <PossibleDuplicateCard person={person} />
      {isLead ? <PipelineFields lead={person} /> : null}
      <PersonFields person={person} onReachOut={reachOut} />
      {isLead ? null : <LinkedLeads contact={person} />}
      <MergeWithButton person={person} />
      <Timeline person={person} />
      {offer}
    </>
  );
}

export function PersonDetailScreen({ navigation, route }) {
  const query = usePerson(route.params.id);
  const person = query.data;

  // After a merge the screen moves to the kept record, since the other one soon leaves the phone.
  const shownId = person?.id;
  useEffect(() => {
    if (shownId && shownId !== route.params.id) navigation.setParams({ id: shownId });
  }, [navigation, shownId, route.params.id]);

  const mergedAway = useMergedAway(route.params.id);
  const deletion = useDeletion(person);

  const go = (screen) => () => navigation.navigate(screen, { personId: person.id });
  const controls = person && {
    actions: (
      <>
        <GlyphButton icon="pencil-outline" label="Edit" onPress={go(ROUTE.RECORD_FORM)} />
        <GlyphButton
          icon="trash-can-outline"
          label="Delete"
          color="danger"
          onPress={deletion.run}
        />
      </>
    ),
    footer: <Button icon="plus" label="Log follow-up" onPress={go(ROUTE.LOG_FOLLOW_UP)} />,
  };
  const gone = {
    icon: 'account-off-outline',
    tone: 'neutral',
    title: 'This record is no longer here',
    message: 'It was deleted, merged into another record or handed to a colleague.',
    action: { label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() },
    ...mergedAway,
  };

  return (
    <Screen
      title={person ? capitalised(person.kind) : 'Record'}
      refreshControl={useSyncRefresh()}
      {...controls}
    >
      <QueryView query={query} empty={deletion.isDone ? DELETED : gone}>
        {() => <Details person={person} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
