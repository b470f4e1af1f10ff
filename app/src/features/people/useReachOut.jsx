import { emailLink, fullName, phoneLink } from '@lead-capture/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Linking } from 'react-native';
import { QuestionSheet, showToast } from '../../design-system';
import { useTeam } from '../../hooks/device';
import * as ROUTE from '../../navigation/routeNames';

const WAYS = {
  call: {
    link: (person, further, country) => phoneLink(further ? { phone: further } : person, country),
    noun: 'call',
    failure: 'The call was not started.',
  },
  email: {
    link: (person, further) => emailLink(further ?? person.email),
    noun: 'e-mail',
    failure: 'No mail app could be opened.',
  },
};

/** True when another app took `url`. Otherwise shows `failure`. */
export async function openLink(url, failure) {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    showToast(failure, { type: 'error' });
    return false;
  }
}

/**
 * `reachOut(person, 'call' | 'email', further?)` opens the dialler or the mail app, for the person's
 * main number or address or a `further` one. `offer` is the sheet that
 * waits for the user's return, to log what came of it.
 */
export function useReachOut() {
  const navigation = useNavigation();
  const { country } = useTeam().organisation;
  const [started, setStarted] = useState(null);

  const reachOut = useCallback(
    async (person, type, further) => {
      const { link, noun, failure } = WAYS[type];
      if (await openLink(link(person, further, country), failure))
        setStarted({ person, type, noun });
    },
    [country],
  );

  function log() {
    setStarted(null);
    navigation.navigate(ROUTE.LOG_FOLLOW_UP, { personId: started.person.id, type: started.type });
  }

  const offer = (
    <QuestionSheet
      visible={started !== null}
      title={started && `Log this ${started.noun}?`}
      message={started && `Note how it went with ${fullName(started.person)} while it is fresh.`}
      confirmLabel={started && `Log ${started.noun}`}
      cancelLabel="Not now"
      onConfirm={log}
      onClose={() => setStarted(null)}
    />
  );
  return { reachOut, offer };
}
