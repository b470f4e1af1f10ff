import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { IDENTITY_FIELDS } from '@lead-capture/core';
import { acceptOffer, fieldsToCheck, withReadings } from '@lead-capture/device';
import { MIGRATIONS } from '../../device/src/store/migrations/index.js';
import { openPhone, openSqlite } from '../support/phone.js';

const BLANK = Object.fromEntries([...IDENTITY_FIELDS, 'notes'].map((name) => [name, '']));
const NOOR = {
  first_name: 'Noor',
  last_name: 'Halvorsen',
  email: 'noor@brightkeel.example',
  phone: '+44 20 7946 0123',
};
const ACCOUNT = {
  serverUrl: 'https://crm.example',
  token: 'sample',
  member: { id: randomUUID(), email: 'sam@team.example', role: 'staff', active: true },
  organisation: { id: randomUUID(), country: 'GB', currency: 'GBP' },
};

/** A draft on a phone, whose `show` takes a photo of a side and stores its reading. */
async function startDraft(t, typed) {
  const phone = await openPhone(ACCOUNT);
  t.after(() => phone.close());
  const id = randomUUID();
  await phone.drafts.save({ id, kind: 'lead', isScan: true, values: { ...BLANK, ...typed } });
  async function show(side, image, reading) {
    await phone.drafts.addPicture(id, side, 'uncropped');
    const { pictures } = await phone.drafts.get(id);
    await phone.drafts.saveReading(id, pictures.at(-1).id, reading, image);
    return phone.drafts.get(id);
  }
  return { show, phone, images: () => phone.drafts.images(id) };
}

test('a blurred retake empties nothing, offers what differs and keeps the better photo', async (t) => {
  const { show, images } = await startDraft(t);
  await show('front', 'sharp', { fields: NOOR, other_phones: ['+44 7700 900456'] });
  const misread = { fields: { email: 'noor@brlghtkeel.example' }, other_phones: ['7700 800456'] };
  const draft = await show('front', 'blurred', misread);

  assert.deepEqual(draft.values, {
    ...BLANK,
    ...NOOR,
    other_phones: ['+44 7700 900456'],
    other_emails: [],
  });
  assert.deepEqual(fieldsToCheck(draft), ['email']);
  assert.deepEqual(await images(), { image: 'sharp', backImage: null });
  const { values, review } = acceptOffer(draft, 'email');
  assert.equal(values.email, 'noor@brlghtkeel.example');
  assert.deepEqual(review.spareLines, ['7700 800456', NOOR.email]);
});

test('a retake that agrees lifts a doubt, and brings back nothing that was corrected', async (t) => {
  const { show, phone, images } = await startDraft(t);
  const fields = { ...NOOR, company: 'Brightkee1' };
  const { pictures, ...first } = await show('front', 'dim', { fields, doubts: { phone: 'Faint' } });
  assert.deepEqual(fieldsToCheck(first), ['phone']);
  await phone.drafts.save({ ...first, values: { ...first.values, company: '' } });

  const draft = await show('front', 'bright', { fields });
  assert.deepEqual([fieldsToCheck(draft), draft.values.company], [[], '']);
  assert.equal((await images()).image, 'bright');
});

test('the back fills gaps and adds numbers, and its slogan is no name', async (t) => {
  const { show, images } = await startDraft(t);
  await show('front', 'front', { fields: { first_name: 'Noor', phone: NOOR.phone } });
  const draft = await show('back', 'back', {
    fields: { first_name: 'Pumps', last_name: 'Forever', email: NOOR.email, phone: '07700 900456' },
    other_phones: ['020 7946 0123'],
    address: '4 Quay Road, Leeds',
    unusedLines: ['020 7946 0123', '4 Quay Road'],
  });

  const { last_name, email, phone, other_phones } = draft.values;
  assert.deepEqual(
    [last_name, email, phone, other_phones],
    ['', NOOR.email, NOOR.phone, ['07700 900456']],
  );
  assert.deepEqual(fieldsToCheck(draft), []);
  assert.deepEqual(draft.review.spareLines, ['Pumps', 'Forever']);
  assert.equal(draft.review.address, '4 Quay Road, Leeds');
  assert.deepEqual(await images(), { image: 'front', backImage: 'back' });
});

test('a late reading takes neither a typed field nor the one being typed in', () => {
  const pictures = [{ id: 'photo', side: 'front', reading: { fields: NOOR } }];
  const draft = withReadings({ values: { ...BLANK, first_name: 'Nora' } }, pictures, 'phone');
  const { first_name, phone, email } = draft.values;
  assert.deepEqual([first_name, phone, email], ['Nora', '', NOOR.email]);
  assert.deepEqual(fieldsToCheck(draft), ['first_name', 'phone']);
  assert.deepEqual(withReadings(draft, pictures), draft);
});

test('the drafts of a version 1 store open whole', async (t) => {
  const sql = openSqlite();
  await sql.exec(`${[MIGRATIONS[0]].flat().join(';')}; PRAGMA user_version = 1`);
  const scan = { kind: 'lead', isScan: true, untouched: BLANK };
  const nothing = { read: {}, unreviewed: [], spareLines: [], codeNote: '' };
  const review = { read: NOOR, unreviewed: ['email'], spareLines: ['Leeds'], codeNote: 'Code: 7' };
  const values = { ...BLANK, ...NOOR, last_name: 'Corrected', notes: 'Code: 7' };
  for (const draft of [
    { ...scan, id: 'read', values, review },
    { ...scan, id: 'unread', isUnread: true, values: BLANK, review: nothing },
  ]) {
    await sql.run('INSERT INTO drafts VALUES (?, ?, ?)', [draft.id, '2027', JSON.stringify(draft)]);
    await sql.run('INSERT INTO draft_images VALUES (?, ?)', [draft.id, `photo ${draft.id}`]);
  }
  const phone = await openPhone(ACCOUNT, { sql });
  t.after(() => phone.close());

  const read = await phone.drafts.get('read');
  assert.deepEqual(read.values, { ...values, other_phones: [], other_emails: [] });
  assert.deepEqual([read.review.unreviewed, read.review.spareLines], [['email'], ['Leeds']]);
  assert.deepEqual(fieldsToCheck(read), []);
  assert.equal((await phone.drafts.images('read')).image, 'photo read');

  const [picture] = (await phone.drafts.get('unread')).pictures;
  assert.deepEqual([picture.reading, picture.tries], [null, 0]);
  assert.equal(await phone.drafts.imageOf('unread', picture.id), 'photo unread');
  await phone.drafts.remove('unread');
  assert.deepEqual(await sql.all('SELECT id FROM draft_images'), [{ id: 'read' }]);
});
