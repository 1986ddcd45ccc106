import accounts from '../../dev/accounts.json';

export const ADMIN = accounts.find(({ role }) => role === 'admin');

export const [RESEARCHER, OTHER_RESEARCHER] = accounts.filter(
  ({ role }) => role === 'researcher',
);
