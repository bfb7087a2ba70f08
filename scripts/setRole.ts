import { parseArgs } from 'node:util';
import * as z from 'zod';

import { ROLES } from '@domain/accounts/user';
import { documentIdSchema } from '@domain/documentId';
import { getAdminClients } from '@functions/core/admin';
import { getCollections } from '@functions/core/documents';

import { assertProjectSelected } from './assertProjectSelected';
import { runCommand } from './runCommand';

const argumentsSchema = z.tuple([documentIdSchema, z.enum(ROLES)]);

runCommand(async () => {
  const { data } = argumentsSchema.safeParse(parseArgs({ allowPositionals: true }).positionals);
  if (!data) throw new Error(`Usage: npm run set:role -- UID ${ROLES.join('|')}`);
  const [userId, role] = data;

  assertProjectSelected(process.env);
  const { auth, firestore } = getAdminClients();
  const userReference = getCollections(firestore).users.doc(userId);
  if (!(await userReference.get()).exists) {
    throw new Error(`No account has UID "${userId}". Its owner must sign in to the app once.`);
  }
  // The claim comes first: the app refreshes its ID token as soon as it sees the document change.
  await auth.setCustomUserClaims(userId, role === 'moderator' ? { role } : null);
  await userReference.update({ role });
  console.log(`Account ${userId} now has role "${role}".`);
});
