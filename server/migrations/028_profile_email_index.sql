-- Up Migration

CREATE INDEX profiles_email_index ON profiles (email);
