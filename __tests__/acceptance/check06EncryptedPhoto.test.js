import { createJpeg } from '../../dev/fakes/node/jpegImages';
import { createSignedInPhone, startPlant } from '../support/fieldWork';
import { decodeDataUri } from '../support/media/images';

const PHOTO = createJpeg({ width: 640, height: 480 });
const EXCERPT_BYTES = 32;

/** Excerpts also find a partial copy, such as one split across database pages. */
const listExcerpts = bytes =>
  [0, 0.25, 0.5, 0.75]
    .map(fraction => Math.floor(bytes.length * fraction))
    .map(offset => bytes.subarray(offset, offset + EXCERPT_BYTES));

test.each(['takePhoto', 'pickPhotos'])(
  '%s leaves only encrypted files in the sandbox',
  async command => {
    const phone = await createSignedInPhone();
    const { device, controllers } = phone;
    const owner = { type: 'plant', id: await startPlant(phone) };
    device.imagePicker.queuePhotos([PHOTO]);

    await controllers.photos[command](owner);

    const [{ id }] = await controllers.media.listMedia(owner);
    const excerpts = [
      PHOTO,
      decodeDataUri(await controllers.photos.loadPhotoUri(id)),
      decodeDataUri(await controllers.photos.loadThumbnailUri(id)),
    ].flatMap(listExcerpts);
    expect(excerpts.flatMap(device.findFilesContaining)).toEqual([]);
    const paths = device.readSandboxFiles().map(file => file.path);
    expect(paths.sort()).toEqual([
      `files/media/${id}/0.chunk`,
      `files/media/${id}/thumbnail`,
      'vereda.sqlite',
    ]);
  },
);
