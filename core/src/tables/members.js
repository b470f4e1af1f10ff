export const members = {
  shape: 'team',
  fields: {
    id: {},
    org_id: {},
    display_name: {},
    email: {},
    role: {},
    manager_id: {},
    active: { blank: true },
    created_at: {},
  },
};
