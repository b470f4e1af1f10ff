// A saved record replaces the capture flow's screens, so Back never returns to one.
const STEPS = ['CardScan', 'RecordForm'];
const LISTS = { lead: 'Leads', contact: 'Contacts' };

function showOver(navigation, routes, route) {
  navigation.reset({ index: routes.length, routes: [...routes, route] });
}

const routesBeneath = (navigation) =>
  navigation.getState().routes.filter(({ name }) => !STEPS.includes(name));

/** Shows a saved record. Back then leads to its list, or to the screen that opened the form. */
export function showRecord(navigation, record, wasEdit) {
  const { isLastDraft } = navigation.getState().routes.at(-1).params;
  const routes = routesBeneath(navigation).filter(
    ({ name }) => !(isLastDraft && name === 'Drafts'),
  );
  const detail = { name: 'PersonDetail', params: { id: record.id } };
  const opener = routes.at(-1);
  if (!navigation.getState().routeNames.includes(detail.name)) {
    // Signed out, no record can be shown.
    showOver(navigation, routes.slice(0, -1), opener);
  } else if (opener.name === 'Capture') {
    showOver(navigation, [{ ...routes[0], params: { screen: LISTS[record.kind] } }], detail);
  } else if (opener.name === 'PersonDetail' && (wasEdit || opener.params.id === record.id)) {
    showOver(navigation, routes.slice(0, -1), { ...opener, ...detail });
  } else {
    showOver(navigation, routes, detail);
  }
}
