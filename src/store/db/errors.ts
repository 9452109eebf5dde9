export class NewerDatabaseError extends Error {
  constructor() {
    super('The database was written by a newer version of the app.');
    this.name = 'NewerDatabaseError';
  }
}
