// An invitation is a link to the team's server, so any camera app can also open it in a browser.
import { attempt, joinSchema, readForm } from '@lead-capture/core';
import { create } from 'zustand';
import { forgetOpeningLink, openingLink } from '../../native/serverAddress';
import { serverOrigin } from './serverAddress';

const LINK = /^(https?:\/\/[^/]+)\/#invite=(.+)$/;

export const invitationLink = (serverUrl, code) => `${serverUrl}/#invite=${code}`;

/** `{serverUrl, invite_code}`, or null for any other text. */
export function readInvitation(text) {
  const [, address = '', invite_code] = LINK.exec(text) ?? [];
  const serverUrl = serverOrigin(address);
  const { value } = attempt(() => readForm(joinSchema, { invite_code }));
  return serverUrl && value ? { serverUrl, ...value } : null;
}

/** The invitation that was scanned or opened, until it has been used. */
export const useInvitation = create(() => readInvitation(openingLink));

export function setInvitation(invitation) {
  forgetOpeningLink();
  useInvitation.setState(invitation, true);
}
