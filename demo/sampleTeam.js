export const PASSWORD = 'sample-password';

export const ORGANISATION = { name: 'Sample Pumps Ltd', country: 'GB', currency: 'EUR' };

const member = (name, role, manager) => ({
  name,
  role,
  manager,
  email: `${name.split(' ')[0].toLowerCase()}@sample-pumps.example`,
});

/** The founder comes first, and each manager before the people who report to them. */
export const TEAM = [
  member('Olivia Thorne', 'organiser'),
  member('Marcus Adeyemi', 'manager', 'Olivia Thorne'),
  member('Mei Lindgren', 'manager', 'Olivia Thorne'),
  member('Sam Okafor', 'staff', 'Marcus Adeyemi'),
  member('Tess Varga', 'staff', 'Marcus Adeyemi'),
  member('Ravi Menon', 'staff', 'Mei Lindgren'),
  member('Ines Carvalho', 'staff', 'Mei Lindgren'),
];

/** Days count from today. `statuses` are the odds of where a lead from the fair now stands. */
export const FAIRS = [
  {
    name: 'Sample Water Expo',
    venue: 'Hall 3, Sample Exhibition Centre',
    firstDay: -46,
    lastDay: -44,
    cost_cents: 3_800_000,
    tags: ['Dosing', 'Wastewater', 'Service plan', 'Distributor'],
    leads: 150,
    statuses: { new: 5, contacted: 35, qualified: 22, won: 12, lost: 26 },
  },
  {
    name: 'Sample Industry Fair',
    venue: 'Stand B12, Sample Halls',
    firstDay: -1,
    lastDay: 2,
    cost_cents: 2_400_000,
    tags: ['Dosing', 'Retrofit', 'Wants demo'],
    leads: 90,
    statuses: { new: 68, contacted: 20, qualified: 8, won: 3, lost: 1 },
  },
];
