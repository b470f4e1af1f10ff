import { fullName, isOpen } from '@lead-capture/core';
import {
  Avatar,
  Button,
  Card,
  MenuRow,
  Section,
  Sheet,
  showToast,
} from '../../../../design-system';
import { useDevice, useTeam } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { useSameContacts } from '../../hooks';
import { joined, newContactNews } from '../../labels';
import { useDealValue } from '../../useDealValue';

function SameContact({ contact, disabled, onLink }) {
  const name = fullName(contact);
  return (
    <Card>
      <MenuRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joined([contact.company, contact.email, contact.phone])}
      />
      <Button label={`Link to ${name}`} icon="link-variant" disabled={disabled} onPress={onLink} />
    </Card>
  );
}

/**
 * `contact` is the one that the lead is linked to already, if any. No second one is made then.
 * `onRefile` offers the way to Contacts that is no win.
 */
export function ToContactSheet({ lead, contact, onRefile, ...sheet }) {
  const device = useDevice();
  const team = useTeam();
  const deal = useDealValue(lead, sheet);
  const search = useSameContacts(lead, { enabled: sheet.visible });
  const sameContacts = contact ? [contact] : (search.data ?? []);
  const hasSame = sameContacts.length > 0;

  const convert = useAction(async (link_to) => {
    const { contact_id } = await device.people.convert(lead.id, {
      ...(isOpen(lead) && deal.read()),
      link_to,
    });
    const made = await device.people.get(contact_id);
    sheet.onClose();
    successFeedback();
    showToast(link_to ? 'Lead linked to the contact' : newContactNews(made, team));
  }, deal);

  const footer = (
    <>
      <Button
        label={hasSame ? 'Create a new contact' : 'Convert'}
        variant={hasSame ? 'secondary' : 'primary'}
        busy={convert.busy || search.isPending}
        onPress={() => convert.run()}
      />
      {onRefile ? (
        <Button variant="quiet" label="Not a lead: keep only as a contact" onPress={onRefile} />
      ) : null}
    </>
  );
  const outcome = isOpen(lead) ? 'is marked won' : `stays ${lead.status}`;

  return (
    <Sheet
      {...sheet}
      title="Convert to Contact"
      subtitle={`The lead ${outcome}, and keeps its timeline.`}
      footer={contact ? null : footer}
    >
      {isOpen(lead) ? deal.field() : null}
      {hasSame ? (
        <Section title="Already a contact">
          {sameContacts.map((same) => (
            <SameContact
              key={same.id}
              contact={same}
              disabled={convert.busy}
              onLink={() => convert.run(same.id)}
            />
          ))}
        </Section>
      ) : null}
    </Sheet>
  );
}
