// Card Scan stays in the navigator's stack for the whole flow, so that there is only ever one camera.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import * as ROUTE from '../../navigation/routeNames';

/** Goes back to the camera beneath, or puts one in this screen's place. */
export function showCamera(navigation, { kind, ...params }) {
  const camera = navigation.getState().routes.find(({ name }) => name === ROUTE.CARD_SCAN);
  navigation.popTo(ROUTE.CARD_SCAN, { kind, ...camera?.params, ...params });
}

/** Borrows the camera for another picture of a draft, and then comes back to these very screens. */
export function sendForPicture(navigation, { kind, eventId, draftId, side, isRetake }) {
  const { routes } = navigation.getState();
  showCamera(navigation, { kind, eventId, errand: { draftId, side, isRetake, routes } });
}

/** Gives the function that ends an errand. Any kind of Back ends it too. */
export function useErrandEnd(errand) {
  const navigation = useNavigation();
  const end = () => navigation.reset({ index: errand.routes.length - 1, routes: errand.routes });
  usePreventRemove(Boolean(errand), ({ data: { action } }) =>
    action.type === 'RESET' ? navigation.dispatch(action) : end(),
  );
  return end;
}
