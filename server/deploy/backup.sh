#!/usr/bin/env bash
# Copies the database and the bucket to a new directory. The server can keep running.
set -euo pipefail
source "$(dirname "$0")/rclone-bucket.sh"
backup_directory=${1:?Usage: backup.sh DIRECTORY}

umask 077
# Fails if the directory exists, so that a backup never overwrites another.
mkdir "$backup_directory"
mkdir "$backup_directory/objects"

# The dump comes first: an object is stored before its row, so the later copy has all that the
# dump refers to. Unfinished uploads are left out with their keys, and phones send them again.
pg_dump --format=custom --exclude-table-data=media_uploads \
  --file="$backup_directory/database.partial" "$DATABASE_URL"
rclone copy --exclude='/uploads/**' "vereda:$S3_BUCKET" "$backup_directory/objects"

# Only a finished backup has this name.
mv "$backup_directory/database.partial" "$backup_directory/database.dump"
