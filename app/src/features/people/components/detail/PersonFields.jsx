import { websiteLink } from '@lead-capture/core';
import { Card, DetailRow, Pill, Row, Section } from '../../../../design-system';
import { useTeam } from '../../../../hooks/device';
import { PERSON_LABELS } from '../../../../utils/labels';
import { openLink } from '../../useReachOut';
import { StoredCards } from './StoredCards';

/** What leads and contacts both have. Empty fields are left out. */
export function PersonFields({ person, onReachOut }) {
  const { nameOf } = useTeam();
  const website = websiteLink(person.website);
  const ways = (name, further, type, icon) => [
    { name, icon, onPress: () => onReachOut(person, type) },
    ...further.map((value) => ({
      name,
      value,
      icon,
      onPress: () => onReachOut(person, type, value),
    })),
  ];
  const rows = [
    ...ways('phone', person.other_phones, 'call', 'phone-outline'),
    ...ways('email', person.other_emails, 'email', 'email-outline'),
    {
      name: 'website',
      icon: 'web',
      onPress: website ? () => openLink(website, 'The website could not be opened.') : undefined,
    },
    { name: 'notes', icon: 'text' },
  ]
    .map((row) => ({ value: person[row.name], ...row }))
    .filter(({ value }) => value);

  return (
    <Section title="Details">
      <Card divided>
        {rows.map(({ name, ...row }, index) => (
          <DetailRow key={name + index} label={PERSON_LABELS[name]} {...row} />
        ))}
        {person.tags.length > 0 ? (
          <DetailRow icon="tag-outline" label={PERSON_LABELS.tags}>
            <Row wrap gap="xs">
              {person.tags.map((tag) => (
                <Pill key={tag} label={tag} />
              ))}
            </Row>
          </DetailRow>
        ) : null}
        <DetailRow
          icon="account-edit-outline"
          label="Owner"
          value={nameOf(person.owner_id) ?? 'A former member'}
        />
      </Card>
      <StoredCards person={person} />
    </Section>
  );
}
