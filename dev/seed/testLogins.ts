import type { Role } from '@sorrel/domain';

export const TEST_LOGIN_PASSWORD = 'test-password-1';

interface TestLogin {
  uid: string;
  email: string;
  role: Role;
  description: string;
}

export const TEST_LOGINS = {
  member: {
    uid: 'demo-member',
    email: 'member@example.com',
    role: 'member',
    description: 'a member with a diary',
  },
  coach: { uid: 'demo-coach', email: 'coach@example.com', role: 'coach', description: 'a coach' },
  moderator: {
    uid: 'demo-moderator',
    email: 'moderator@example.com',
    role: 'moderator',
    description: 'a moderator',
  },
  newMember: {
    uid: 'demo-new-member',
    email: 'new@example.com',
    role: 'member',
    description: 'a new account, before onboarding',
  },
} satisfies Record<string, TestLogin>;
