import { attempt, invalidFields, readForm } from '@lead-capture/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { startSession, useSession } from '../../stores/sessionStore';
import { resolverFor } from '../../utils/resolver';
import { useInvitation } from './invitation';
import { connectToServer } from './connectToServer';
import { serverOrigin } from './serverAddress';

const NO_ADDRESS =
  'Enter your team’s server, like crm.example.com. Your organiser has the address.';

/** A form whose problems show beside their fields, or as `problem` when they belong to none. */
export function useAuthForm({ read, defaultValues, send }) {
  const [problem, setProblem] = useState(null);
  const form = useForm({ resolver: resolverFor(read), defaultValues });
  const { run, busy } = useAction(
    (values) => {
      setProblem(null);
      return send(values);
    },
    { form, onError: (error) => setProblem(error.message) },
  );
  /** The props that make the keyboard's return key move on to the field `name`. */
  const thenFocus = (name) => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });
  return { ...form, submit: form.handleSubmit(run), thenFocus, busy, problem };
}

function readWithServer(schema, typed) {
  const { value, refusal } = attempt(() => readForm(schema, typed));
  const serverUrl = serverOrigin(typed.serverUrl);
  if (!serverUrl) throw invalidFields({ ...refusal?.fields, serverUrl: NO_ADDRESS });
  if (refusal) throw refusal;
  return { ...value, serverUrl };
}

/**
 * A form that ends in a session, by the server's call named `call`. `open(route)` goes to another
 * such form and takes the e-mail and server addresses along.
 */
export function useSessionForm(schema, call) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { serverUrl: lastServer, member } = useSession();
  const invitation = useInvitation();
  const blanks = Object.fromEntries(Object.keys(schema.fields).map((name) => [name, '']));

  const form = useAuthForm({
    defaultValues: { ...blanks, email: member?.email ?? '', serverUrl: lastServer, ...params },
    read: (typed) => readWithServer(schema, typed),
    async send({ serverUrl, ...values }) {
      const api = await connectToServer(serverUrl);
      startSession({ serverUrl, ...(await api[call](values)) });
    },
  });

  const { resetField } = form;
  const invitedTo = params?.serverUrl ? null : invitation;
  useEffect(() => {
    if (invitedTo) resetField('serverUrl', { defaultValue: invitedTo.serverUrl });
  }, [invitedTo, resetField]);

  function open(route) {
    const { email, serverUrl } = form.getValues();
    navigation.navigate(route, { email, serverUrl });
  }
  return { ...form, open };
}
