import { serverOrigin } from '../../src/features/auth/serverAddress';

test.each([
  ['crm.example.com', 'https://crm.example.com'],
  [' HTTPS://CRM.example.com/ ', 'https://crm.example.com'],
  ['crm. example. com', 'https://crm.example.com'],
  ['https:/crm.example.com:8443/index.html?from=mail', 'https://crm.example.com:8443'],
  ['http://crm.example.com', 'http://crm.example.com'],
  ['localhost:3000', 'http://localhost:3000'],
  ['192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['10.0.0.1.example.com', 'https://10.0.0.1.example.com'],
  ['203.0.113.7', 'https://203.0.113.7'],
])('%j is the server %s', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});

test.each(['', ' ', 'https://', 'sam@team.example', 'ftp://crm.example.com', 'crm.example:port'])(
  '%j is no server address',
  (typed) => {
    expect(serverOrigin(typed)).toBeNull();
  },
);
