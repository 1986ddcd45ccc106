#!/usr/bin/env bash
# Restores the output of backup.sh into an empty database and an existing bucket.
set -euo pipefail
source "$(dirname "$0")/rclone-bucket.sh"
backup_directory=${1:?Usage: restore.sh DIRECTORY}

if [[ ! -f $backup_directory/database.dump ]]; then
  echo "$backup_directory is not a finished backup: it has no database.dump." >&2
  exit 1
fi

# Checked before the copy, which would bring deleted objects back into a bucket that is in use.
table_count=$(psql --no-psqlrc --tuples-only --no-align "$DATABASE_URL" \
  --command="SELECT count(*) FROM pg_tables WHERE schemaname = 'public'")
if ((table_count > 0)); then
  echo "The database at DATABASE_URL is not empty." >&2
  exit 1
fi

# Objects come first, so that this script can run again if the copy is interrupted.
rclone copy "$backup_directory/objects" "vereda:$S3_BUCKET"
pg_restore --single-transaction --no-owner --no-privileges \
  --dbname="$DATABASE_URL" "$backup_directory/database.dump"
