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
import { useDevice } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { useSameContacts } from '../../hooks';
import { joined } from '../../labels';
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

/** `contact` is the one that the lead is linked to already, if any. No second one is made then. */
export function ToContactSheet({ lead, contact, ...sheet }) {
  const device = useDevice();
  const deal = useDealValue(lead, sheet);
  const search = useSameContacts(lead, { enabled: sheet.visible });
  const sameContacts = contact ? [contact] : (search.data ?? []);
  const hasSame = sameContacts.length > 0;

  const convert = useAction(async (link_to) => {
    await device.people.convert(lead.id, { ...(isOpen(lead) && deal.read()), link_to });
    sheet.onClose();
    successFeedback();
    showToast(link_to ? 'Lead linked to the contact' : `${fullName(lead)} is now a contact`);
  }, deal);

  const createButton = (
    <Button
      label={hasSame ? 'Create a new contact' : 'Convert'}
      variant={hasSame ? 'secondary' : 'primary'}
      busy={convert.busy || search.isPending}
      onPress={() => convert.run()}
    />
  );
  const outcome = isOpen(lead) ? 'is marked won' : `stays ${lead.status}`;

  return (
    <Sheet
      {...sheet}
      title="Convert to Contact"
      subtitle={`The lead ${outcome}, and keeps its timeline.`}
      footer={contact ? null : createButton}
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
