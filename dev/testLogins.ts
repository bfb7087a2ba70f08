import type { Role } from '@domain/accounts/user';

interface TestLogin {
  userId: string;
  displayName: string;
  phoneNumber: string;
  role: Role;
}

/** Accounts that exist only in the Auth emulator. */
export const TEST_LOGINS: TestLogin[] = [
  {
    userId: 'test-driver',
    displayName: 'Test driver',
    phoneNumber: '+919000000001',
    role: 'driver',
  },
  {
    userId: 'test-driver-2',
    displayName: 'Second test driver',
    phoneNumber: '+919000000002',
    role: 'driver',
  },
  {
    userId: 'test-moderator',
    displayName: 'Test moderator',
    phoneNumber: '+919000000003',
    role: 'moderator',
  },
];
