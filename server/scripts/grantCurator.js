import { grantCuratorRole } from '../src/repositories/profileRepository.js';
import { emailSchema } from '../src/schemas/authSchemas.js';
import { StartupError } from '../src/StartupError.js';
import { runDatabaseScript } from './runDatabaseScript.js';

await runDatabaseScript(async database => {
  const { data: email } = emailSchema.safeParse(process.argv[2]);
  if (!email) {
    throw new StartupError('Usage: npm run grant:curator -- EMAIL');
  }
  const profileCount = await grantCuratorRole(database, email);
  if (profileCount === 0) {
    throw new StartupError(`No account has the email ${email}: its owner must sign in once first.`);
  }
  console.log(`Granted the curator role to ${profileCount} account(s) with the email ${email}.`);
});
