import { generateSignal } from '../../dev/fakes/generatedAudio';
import { createJpeg, decodeJpeg } from '../../dev/fakes/node/jpegImages';
import { createTestHardware } from '../support/createTestHardware';

const KEY_HEX = 'ab'.repeat(32);

const openNotesTable = async services => {
  const connection = await services.database.open(KEY_HEX);
  await connection.execute('CREATE TABLE IF NOT EXISTS notes (text TEXT)');
  return connection;
};

describe('force quit', () => {
  test('keeps committed rows and rolls back the open transaction', async () => {
    const device = createTestHardware();
    const connection = await openNotesTable(device.startProcess());
    await connection.execute('INSERT INTO notes VALUES (?)', ['committed']);
    await connection.execute('BEGIN');
    await connection.execute('INSERT INTO notes VALUES (?)', ['pending']);

    device.forceQuit();

    const reopened = await openNotesTable(device.startProcess());
    expect(await reopened.execute('SELECT text FROM notes')).toEqual([
      { text: 'committed' },
    ]);
  });

  test('keeps the old process from writing files', async () => {
    const device = createTestHardware();
    const { files } = device.startProcess();

    device.forceQuit();
    files.append('late', new Uint8Array(1));
    await device.clock.advance(0);

    expect(device.readSandboxFiles()).toEqual([]);
  });

  test('cancels the timers of the old process', async () => {
    const device = createTestHardware();
    const callback = jest.fn();
    device.startProcess().clock.setTimeout(callback, 10);

    device.forceQuit();
    await device.clock.advance(10);

    expect(callback).not.toHaveBeenCalled();
  });
});

test('the database file holds no plain text', async () => {
  const device = createTestHardware();
  const connection = await openNotesTable(device.startProcess());

  await connection.execute('INSERT INTO notes VALUES (?)', ['sangre de drago']);

  expect(device.findFilesContaining('sangre de drago')).toEqual([]);
});

test('append writes the bytes that fit and rejects when the disk fills', async () => {
  const device = createTestHardware();
  const { files } = device.startProcess();
  device.disk.setFreeBytes(3);

  await expect(files.append('a', new Uint8Array(5))).rejects.toThrow('space');

  expect(await files.getSize('a')).toBe(3);
});

test('the microphone delivers the generated signal as the clock advances', async () => {
  const device = createTestHardware();
  const { microphone, permissions } = device.startProcess();
  const samples = [];
  await permissions.request('microphone');
  await microphone.start({ onData: buffer => samples.push(...buffer) });

  await device.clock.advance(1000);

  expect(samples).toEqual([...generateSignal(0, 16000)]);
});

test('a library pick leaves a copy whose path is not returned', async () => {
  const { imagePicker } = createTestHardware().startProcess();

  expect(await imagePicker.pickPhotos()).toHaveLength(1);
  expect(await imagePicker.listTemporaryFiles()).toHaveLength(2);
});

test('the resizer limits the long side and keeps the aspect ratio', async () => {
  const { imageResizer } = createTestHardware().startProcess();

  const bytes = await imageResizer.resizeToJpeg(createJpeg(), 32);

  expect(decodeJpeg(bytes)).toMatchObject({ width: 32, height: 24 });
});
