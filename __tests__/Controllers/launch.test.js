import { createTestDevice } from '../support/createTestDevice';
import {
  captureInterview,
  countUnsentItems,
  createSignedInPhone,
  listMediaFilePaths,
  setOnline,
  startInterview,
} from '../support/fieldWork';

const createPhoneWithInterview = async () => {
  const phone = await createSignedInPhone();
  await setOnline(phone, false);
  await captureInterview(phone, { photoCount: 1 });
  return phone;
};

describe('launch', () => {
  it('generates a 32-byte database key on the first launch', async () => {
    const device = createTestDevice();
    await device.launchApp();
    expect(await device.secureStorage.getItem('databaseKey')).toMatch(
      /^[0-9a-f]{64}$/,
    );
  });

  it('uses the first supported language of the phone', async () => {
    const device = createTestDevice({ languages: ['qu', 'pt', 'en'] });
    const { store } = await device.launchApp();
    expect(store.getState().settings.language).toBe('pt');
  });

  it('restores the settings that the user chose', async () => {
    const phone = await createSignedInPhone();
    await phone.controllers.settings.updateSettings({ language: 'es' });
    await phone.relaunch();
    expect(phone.getState().settings.language).toBe('es');
  });

  it('leaves no answer readable in the files of the phone', async () => {
    const { device } = await createPhoneWithInterview();
    expect(device.findFilesContaining('Hierba santa')).toEqual([]);
  });

  it('opens the data when the key read throws, finds nothing, then succeeds', async () => {
    const phone = await createPhoneWithInterview();
    jest
      .spyOn(phone.device.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Keystore unavailable'))
      .mockResolvedValueOnce(null);

    const statuses = [];
    await phone.relaunch();
    for (let index = 0; index < 2; index += 1) {
      statuses.push(phone.getState().launch.status);
      await phone.controllers.launch.start();
    }

    expect(statuses).toEqual(['keystoreUnavailable', 'keyMissing']);
    expect(await countUnsentItems(phone)).toBe(1);
  });

  it('keeps a restored database that has no key', async () => {
    const phone = await createPhoneWithInterview();
    await phone.device.secureStorage.clear();
    await phone.relaunch();
    expect(phone.getState().launch.status).toBe('keyMissing');
    expect(await phone.device.database.exists()).toBe(true);
  });

  it('starts empty when the user resets data that has no key', async () => {
    const phone = await createPhoneWithInterview();
    await phone.device.secureStorage.clear();
    await phone.relaunch();
    await phone.controllers.launch.resetData();
    expect(await countUnsentItems(phone)).toBe(0);
    expect(listMediaFilePaths(phone)).toEqual([]);
  });

  it('opens the data when the disk is full', async () => {
    const phone = await createPhoneWithInterview();
    phone.device.disk.setFull(true);
    await phone.relaunch();
    expect(phone.getState().launch.status).toBe('ready');
  });

  it('drops the tokens that outlived an uninstall', async () => {
    const phone = await createSignedInPhone();
    phone.device.forceQuit();
    await phone.device.database.remove();
    await phone.relaunch();
    expect(await phone.device.secureStorage.listNames()).toEqual([
      'databaseKey',
    ]);
  });
});

describe('launch with a readable key and unreadable tokens', () => {
  const launchWithUnreadableTokens = async () => {
    const phone = await createPhoneWithInterview();
    const { secureStorage } = phone.device;
    jest
      .spyOn(secureStorage, 'getItem')
      .mockResolvedValueOnce(await secureStorage.getItem('databaseKey'))
      .mockRejectedValueOnce(new Error('Decryption failed'));
    await phone.relaunch();
    return phone;
  };

  it('opens the data and asks for a new sign-in', async () => {
    const phone = await launchWithUnreadableTokens();
    expect(phone.getState()).toMatchObject({
      launch: { status: 'ready' },
      session: { isExpired: true },
    });
  });

  it('keeps the tokens for the next launch', async () => {
    const phone = await launchWithUnreadableTokens();
    await phone.relaunch();
    expect(phone.getState().session.isExpired).toBe(false);
  });
});

describe('launch after a kill in an interview', () => {
  it('offers the interview to a remount only until it is closed', async () => {
    const phone = await createSignedInPhone();
    const id = await startInterview(phone);
    await phone.relaunch();
    expect(phone.getState().launch.resumeInterviewId).toBe(id);

    await phone.controllers.interviewEditor.openInterview(id);
    await phone.controllers.interviewEditor.closeInterview(id);
    expect(phone.getState().launch.resumeInterviewId).toBeNull();
  });
});

describe('returning to the foreground', () => {
  it('detects a connection that returned without an event', async () => {
    const phone = await createSignedInPhone();
    const { network, lifecycle, clock } = phone.device;
    await setOnline(phone, false);
    lifecycle.setForeground(false);
    jest
      .spyOn(network, 'getStatus')
      .mockResolvedValue({ isConnected: true, isWifi: true });

    lifecycle.setForeground(true);
    await clock.advance(0);

    expect(phone.getState().sync.isOnline).toBe(true);
  });
});
