-- In a database with the C locale, "Élodie" and "van Dijk" would sort after "Zoë".
-- A PostgreSQL build without ICU keeps the database's own collation.
DO $$
BEGIN
  IF EXISTS (SELECT FROM pg_collation WHERE collname = 'und-x-icu') THEN
    ALTER TABLE "users" ALTER COLUMN "display_name" TYPE text COLLATE "und-x-icu";
    ALTER TABLE "works" ALTER COLUMN "composer_surname" TYPE text COLLATE "und-x-icu";
  END IF;
END $$;
