import { HEADERS, isObject, PROTOCOL, PUSH_TYPES, withRows } from '@lead-capture/core';
import { fromByteArray, toByteArray } from 'base64-js';
import { NetworkError } from './errors.js';
import { gzip } from './gzip.js';
import { createHttp, headerOf } from './http.js';

// 500 KB needs more than the usual 15 s on a weak link.
const IMAGE_TIMEOUT_MS = 120_000;
const COMPRESS_FROM_CHARACTERS = 1000;

function bodyOf({ status, data }) {
  if (status !== 204 && !isObject(data)) throw new NetworkError('The answer was cut short.');
  return data;
}

const withRevision = (response) => ({
  ...bodyOf(response),
  revision: headerOf(response, HEADERS.revision),
  timing: response.timing,
});

function syncHeaders(revisions = {}) {
  const heard = Object.values(revisions).join();
  return { [HEADERS.protocol]: String(PROTOCOL), ...(heard && { [HEADERS.revision]: heard }) };
}

// axios sends a typed array's whole buffer, so the buffer must hold nothing else.
const exactBuffer = (bytes) => bytes.slice().buffer;

/** Every call that the app makes. `adapter` replaces axios's transport, for tests of bad networks. */
export function createServerApi(connection) {
  const request = createHttp(connection);
  const call = async (method, url, data, params) =>
    bodyOf(await request({ method, url, data, params }));

  /** With a cursor in `since` the answer has a `page` too. The `socket` is not told of these changes. */
  async function push(items, revisions, { since, socket } = {}) {
    const json = JSON.stringify({ items, brief: true, since, socket });
    const headers = { 'Content-Type': PUSH_TYPES.json, ...syncHeaders(revisions) };
    const isLarge = json.length > COMPRESS_FROM_CHARACTERS;
    // React Native on Android strips Content-Encoding from a binary body, so the type says it.
    if (isLarge) headers['Content-Type'] = PUSH_TYPES.gzip;
    const body = isLarge ? await gzip(json, connection.pause) : json;
    return withRevision(await request({ method: 'post', url: '/sync/push', data: body, headers }));
  }

  async function pull({ since, limit }, revisions) {
    const options = { params: { since, limit, shape: 'columns' }, headers: syncHeaders(revisions) };
    return withRows(withRevision(await request({ url: '/sync', ...options })));
  }

  async function uploadImage(personId, base64, revisions, side) {
    const response = await request({
      method: 'post',
      url: '/images',
      data: exactBuffer(toByteArray(base64)),
      params: { person_id: personId, side },
      headers: { 'Content-Type': 'image/jpeg', ...syncHeaders(revisions) },
      timeout: IMAGE_TIMEOUT_MS,
    });
    return withRevision(response);
  }

  async function downloadImage(path) {
    const options = {
      responseType: 'arraybuffer',
      timeout: IMAGE_TIMEOUT_MS,
      allowAbsoluteUrls: false,
    };
    return fromByteArray(new Uint8Array((await request({ url: path, ...options })).data));
  }

  async function deletedPeople() {
    const people = [];
    for (let more = true; more;) {
      const page = await call('get', '/people/deleted', undefined, { offset: people.length });
      people.push(...page.people);
      ({ more } = page);
    }
    return { people };
  }

  return {
    push,
    pull,
    receipts: (ids) => call('get', '/sync/receipts', undefined, { ids: ids.join() }),
    uploadImage,
    downloadImage,
    deletedPeople,

    health: () => call('get', '/health'),
    signUp: (values) => call('post', '/auth/signup', values),
    signIn: (values) => call('post', '/auth/signin', values),
    resetWithCode: (values) => call('post', '/auth/reset', values),
    signOut: () => call('post', '/auth/signout'),
    account: () => call('get', '/account'),
    changeProfile: (values) => call('patch', '/account', values),
    replacePassword: (values) => call('post', '/account/password', values),
    reportUnfinished: (phoneId, counts) => call('put', `/account/phones/${phoneId}`, counts),
    deleteAccount: () => call('delete', '/account'),

    createOrganisation: (values) => call('post', '/orgs', values),
    joinOrganisation: (values) => call('post', '/orgs/join', values),
    changeOrganisation: (values) => call('patch', '/orgs/current', values),
    renewInviteCode: () => call('post', '/orgs/current/invite-code'),
    team: () => call('get', '/members'),
    changeMember: (id, values) => call('patch', `/members/${id}`, values),
    dismissMember: (id) => call('delete', `/members/${id}`),
    giveResetCode: (id) => call('post', `/members/${id}/reset-code`),

    reportOnPipeline: (range) => call('get', '/reports/pipeline', undefined, range),
    reportOnEvent: (id) => call('get', `/reports/events/${id}`),
  };
}
