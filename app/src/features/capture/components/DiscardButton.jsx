import { GlyphButton } from '../../../design-system';
import { draftTitle } from '../drafts';

export function DiscardButton({ draft, onPress }) {
  const label = `Discard ${draftTitle(draft)}`;
  return <GlyphButton variant="plain" icon="trash-can-outline" label={label} onPress={onPress} />;
}
