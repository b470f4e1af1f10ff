import * as ROUTE from '../../navigation/routeNames';

// A saved record replaces the capture flow's screens, so Back never returns to one.
const STEPS = [ROUTE.CARD_SCAN, ROUTE.RECORD_FORM];
const LISTS = { lead: ROUTE.LEADS, contact: ROUTE.CONTACTS };

function showOver(navigation, routes, route) {
  navigation.reset({ index: routes.length, routes: [...routes, route] });
}

const routesBeneath = (navigation) =>
  navigation.getState().routes.filter(({ name }) => !STEPS.includes(name));

/** Shows a saved record. Back then leads to its list, or to the screen that opened the form. */
export function showRecord(navigation, record, wasEdit) {
  const { isLastDraft } = navigation.getState().routes.at(-1).params;
  const routes = routesBeneath(navigation).filter(
    ({ name }) => !(isLastDraft && name === ROUTE.DRAFTS),
  );
  const detail = { name: ROUTE.PERSON_DETAIL, params: { id: record.id } };
  const opener = routes.at(-1);
  if (!navigation.getState().routeNames.includes(detail.name)) {
    // Signed out, no record can be shown.
    showOver(navigation, routes.slice(0, -1), opener);
  } else if (opener.name === ROUTE.CAPTURE) {
    showOver(navigation, [{ ...routes[0], params: { screen: LISTS[record.kind] } }], detail);
  } else if (opener.name === ROUTE.PERSON_DETAIL && (wasEdit || opener.params.id === record.id)) {
    showOver(navigation, routes.slice(0, -1), { ...opener, ...detail });
  } else {
    showOver(navigation, routes, detail);
  }
}
