# Sourced by backup.sh and restore.sh: defines the rclone remote `vereda:` from the S3 settings.
export RCLONE_CONFIG=/dev/null
export RCLONE_CONFIG_VEREDA_TYPE=s3
export RCLONE_CONFIG_VEREDA_PROVIDER=Other
export RCLONE_CONFIG_VEREDA_ENDPOINT=$S3_ENDPOINT_URL
export RCLONE_CONFIG_VEREDA_REGION=${S3_REGION:-us-east-1}
export RCLONE_CONFIG_VEREDA_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID
export RCLONE_CONFIG_VEREDA_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY
export RCLONE_CONFIG_VEREDA_NO_CHECK_BUCKET=true

# The server reads a private certificate authority from AWS_CA_BUNDLE. rclone 1.60 fails when that
# variable is set, and takes the same file from its own.
if [[ -n ${AWS_CA_BUNDLE:-} ]]; then
  export RCLONE_CA_CERT=$AWS_CA_BUNDLE
  unset AWS_CA_BUNDLE
fi
