import { Button } from '../../../../design-system';
import { useDevice } from '../../../../hooks/device';
import { useAction } from '../../../../hooks/useAction';
import { formatCount } from '../../../../utils/format';

/** Selects every lead that matches, also those on pages that the list has not read. */
export function SelectAll({ filters, matching = 0, onSelect }) {
  const device = useDevice();
  const select = useAction(async () => onSelect(await device.people.ids(filters)));
  return (
    <Button
      compact
      variant="quiet"
      icon="checkbox-multiple-marked-outline"
      label={`Select all (${formatCount(matching, 'lead')})`}
      disabled={matching === 0}
      busy={select.busy}
      onPress={select.run}
    />
  );
}
