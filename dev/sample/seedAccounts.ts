import { FieldValue } from 'firebase-admin/firestore';

import { TEST_LOGINS } from '@dev/testLogins';
import type { Role } from '@domain/accounts/user';
import type { ServerContext } from '@functions/core/context';

import { SAMPLE_REPORTER_IDS } from './generateReports';

export async function seedTestLogins(context: ServerContext): Promise<void> {
  for (const { userId, displayName, phoneNumber, role } of TEST_LOGINS) {
    await context.auth.createUser({ uid: userId, phoneNumber });
    if (role === 'moderator') await context.auth.setCustomUserClaims(userId, { role });
    await createUserDocument(context, userId, role, displayName);
  }
}

/** The authors of the sample reports have accounts, so that a moderator can suspend one. */
export async function seedSampleReporters(context: ServerContext): Promise<void> {
  await context.auth.importUsers(SAMPLE_REPORTER_IDS.map((uid) => ({ uid })));
  await Promise.all(
    SAMPLE_REPORTER_IDS.map((userId) => createUserDocument(context, userId, 'driver')),
  );
}

async function createUserDocument(
  context: ServerContext,
  userId: string,
  role: Role,
  displayName?: string,
): Promise<void> {
  await context.collections.users.doc(userId).set({
    authSubject: userId,
    displayName,
    role,
    language: 'en',
    remindersEnabled: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}
