import { QueryView } from '../../../design-system';

const DELETED = {
  icon: 'calendar-remove-outline',
  title: 'This event was deleted',
  message: 'Its leads are kept, without the tag.',
};

/** Shows `children(event)` for a `useEvent` query, for as long as the event exists. */
export const EventView = ({ query, children }) => (
  <QueryView query={query} empty={DELETED}>
    {children}
  </QueryView>
);
