import sql from 'sql-template-tag';
import { testServer } from '../support/testServer.js';

export function createFriendship(requester, addressee) {
  return testServer.database.queryRow(sql`
    INSERT INTO friendships (requester_id, addressee_id, status, created_at)
    VALUES (${requester.id}, ${addressee.id}, 'accepted', ${new Date()})
    RETURNING id
  `);
}

export async function createBlock(blocker, blocked) {
  await testServer.database.executeStatement(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${blocker.id}, ${blocked.id}, ${new Date()})
  `);
}
