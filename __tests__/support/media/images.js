export const decodeDataUri = uri =>
  Buffer.from(uri.replace('data:image/jpeg;base64,', ''), 'base64');
