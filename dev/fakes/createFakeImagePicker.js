/**
 * A picker that leaves plain files in `files`, the app's cache directory.
 * `choosePhotos(source)` supplies the photos' bytes unless a test set them.
 */
export const createFakeImagePicker = ({ files, crypto, choosePhotos }) => {
  const queuedSelections = [];

  const addTemporaryFile = async bytes => {
    const path = `picker_${crypto.createUuid()}.jpg`;
    await files.append(path, bytes);
    return path;
  };

  const selectPhotos = async source => {
    const photos = await (queuedSelections.shift() ?? choosePhotos(source));
    if (photos instanceof Error) {
      throw photos;
    }
    const paths = [];
    for (const bytes of photos) {
      paths.push(await addTemporaryFile(bytes));
      if (source === 'library') {
        // Android makes a second copy and never returns its path.
        await addTemporaryFile(bytes);
      }
    }
    return paths;
  };

  return {
    takePhoto: () => selectPhotos('camera'),
    pickPhotos: () => selectPhotos('library'),
    listTemporaryFiles: () => files.listDirectory(''),
    readTemporaryFile: path => files.read(path, 0, Infinity),
    removeTemporaryFile: path => files.remove(path),

    /**
     * Sets the next result: an array of bytes ([] cancels), an Error, or a
     * promise of either, which keeps the picker open until it resolves.
     */
    queuePhotos: photos => {
      queuedSelections.push(photos);
    },
    addTemporaryFile,
  };
};
