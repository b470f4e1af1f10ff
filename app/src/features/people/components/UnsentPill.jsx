import { Pill } from '../../../design-system';

const LOOKS = {
  pending: { label: 'Not sent yet', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed to send', icon: 'cloud-alert-outline', tone: 'danger' },
};

export const UnsentPill = ({ unsent }) => (unsent ? <Pill {...LOOKS[unsent]} /> : null);
