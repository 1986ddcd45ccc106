import { createJpeg } from '../../../dev/fakes/node/jpegImages';
import {
  capturePlant,
  createSignedInPhone,
  PROJECT,
  startPlant,
} from '../../support/fieldWork';

const listNames = async ({ controllers }, options) =>
  (await controllers.plants.listPlants(options)).map(plant => plant.localName);

const editPlant = async ({ controllers: { plantEditor } }, id, patch) => {
  await plantEditor.openPlant(id);
  plantEditor.changePlant(patch);
  await plantEditor.closePlant();
};

const captureSpecimen = (phone, collectionNumber) =>
  capturePlant(phone, {
    collected: true,
    permitNumber: 'P-7',
    collectionNumber,
  });

describe('plant editor', () => {
  it('removes a record that is closed untouched', async () => {
    const phone = await createSignedInPhone();
    await startPlant(phone);
    await phone.controllers.plantEditor.closePlant();
    expect(await listNames(phone)).toEqual([]);
  });

  it('keeps a record that has only a photo', async () => {
    const phone = await createSignedInPhone();
    await capturePlant(phone, { localName: '', photoCount: 1 });
    expect(await listNames(phone)).toEqual(['']);
  });

  it('keeps what was typed when the app is killed', async () => {
    const phone = await createSignedInPhone();
    await startPlant(phone, { localName: 'Yaga bi’tɨ' });
    await phone.device.clock.advance(500);
    await phone.relaunch();
    expect(await listNames(phone)).toEqual(['Yaga bi’tɨ']);
  });

  it('does not finish a collected record without a permit number', async () => {
    const phone = await createSignedInPhone();
    await startPlant(phone, { collected: true });
    expect(await phone.controllers.plantEditor.finishPlant()).toEqual({
      status: 'invalid',
    });
  });

  it('makes a finished record a draft when it is left invalid', async () => {
    const phone = await createSignedInPhone();
    await editPlant(phone, await capturePlant(phone), { collected: true });
    await phone.controllers.sync.sendAll();
    expect(await phone.controllers.plants.listPlants()).toMatchObject([
      { state: 'draft' },
    ]);
  });

  it('keeps a record finished when a kill and a full disk interrupt its new photo', async () => {
    const phone = await createSignedInPhone();
    const { device } = phone;
    const id = await capturePlant(phone);
    await phone.controllers.plantEditor.openPlant(id);
    device.imagePicker.queuePhotos(new Promise(() => {}));
    phone.controllers.photos.takePhoto({ type: 'plant', id });
    await device.clock.advance(0);
    await device.imagePicker.addTemporaryFile(createJpeg());

    device.disk.setFull(true);
    await phone.relaunch();
    device.disk.setFull(false);
    await device.clock.advance(5000);
    await phone.relaunch();

    expect(phone.server.getMedia()).toMatchObject([{ ownerId: id }]);
  });

  it('sends a finished record that a kill left open', async () => {
    const phone = await createSignedInPhone();
    await phone.controllers.plantEditor.openPlant(await capturePlant(phone));
    await phone.relaunch();
    expect(phone.server.getPlants()).toHaveLength(1);
  });
});

describe('plant list', () => {
  it('searches names and notes without accents or case', async () => {
    const phone = await createSignedInPhone();
    await capturePlant(phone, { localName: 'Uña de gato' });
    await capturePlant(phone, { localName: 'Ruda', notes: 'Para la UÑA' });
    await capturePlant(phone, { localName: 'Sauco' });
    expect(await listNames(phone, { search: 'una' })).toEqual([
      'Ruda',
      'Uña de gato',
    ]);
  });

  it('treats SQL wildcards in a search as text', async () => {
    const phone = await createSignedInPhone();
    await capturePlant(phone);
    expect(await listNames(phone, { search: '%' })).toEqual([]);
  });
});

describe('plant suggestions', () => {
  it('offers matching names on the phone, most used first', async () => {
    const phone = await createSignedInPhone();
    for (const localName of ['Sauco', 'Sauco', 'Sábila', 'Ruda']) {
      await capturePlant(phone, { localName });
    }
    expect(await phone.controllers.plants.suggestNames('sa')).toEqual([
      'Sauco',
      'Sábila',
    ]);
  });

  it('offers the last permit and the next collection number after sending', async () => {
    const phone = await createSignedInPhone();
    await captureSpecimen(phone, 'JG-009');
    await phone.controllers.sync.sendAll();
    expect(await phone.controllers.plants.getSuggestions(PROJECT.id)).toEqual({
      permitNumber: 'P-7',
      collectionNumber: 'JG-010',
    });
  });

  it('keeps the next collection number when an older record is edited', async () => {
    const phone = await createSignedInPhone();
    const olderId = await captureSpecimen(phone, '1');
    await phone.device.clock.advance(1000);
    await captureSpecimen(phone, '2');
    await editPlant(phone, olderId, { notes: 'Tea' });
    const { collectionNumber } = await phone.controllers.plants.getSuggestions(
      PROJECT.id,
    );
    expect(collectionNumber).toBe('3');
  });
});
