export const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

export const concatBytes = parts => {
  const result = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
};

export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
