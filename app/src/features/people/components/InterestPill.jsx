import { Pill } from '../../../design-system';
import { capitalised } from '../../../utils/labels';

const ICONS = { hot: 'fire', warm: 'white-balance-sunny', cold: 'snowflake' };

export const InterestPill = ({ interest }) =>
  interest ? <Pill label={capitalised(interest)} tone={interest} icon={ICONS[interest]} /> : null;
