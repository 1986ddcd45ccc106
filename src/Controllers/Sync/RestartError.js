/**
 * The server lacks something that it had confirmed, as after a restore from a
 * backup. The job starts again, after `missingOwner` if there is one.
 */
export class RestartError extends Error {
  constructor(missingOwner = null) {
    super('The server no longer holds data that it had confirmed');
    this.name = 'RestartError';
    this.missingOwner = missingOwner;
  }
}
