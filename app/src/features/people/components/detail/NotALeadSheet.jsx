import { fullName } from '@lead-capture/core';
import { QuestionSheet, showToast } from '../../../../design-system';
import { useDevice, useTeam } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { successFeedback } from '../../../../native/haptics';
import { newContactNews } from '../../labels';

export function NotALeadSheet({ lead, ...sheet }) {
  const device = useDevice();
  const team = useTeam();
  const refile = useAction(async () => {
    const contact = await device.people.refile(lead.id);
    sheet.onClose();
    successFeedback();
    showToast(newContactNews(contact, team));
  });

  return (
    <QuestionSheet
      {...sheet}
      title="Keep only as a contact?"
      message={`${fullName(lead)} moves to Contacts with their notes, cards and follow-ups. The lead leaves the pipeline and every report, and is not a win. This cannot be undone.`}
      confirmLabel="Move to Contacts"
      busy={refile.busy}
      onConfirm={refile.run}
    />
  );
}
