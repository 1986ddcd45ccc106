import {
  captureInterview,
  countUnsentItems,
  createSignedInPhone,
  listOutboxItems,
  setOnline,
} from '../../support/fieldWork';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

const failAttempt = async phone => {
  phone.server.failRequest('POST /interviews');
  await phone.controllers.sync.sendAll();
};

const createPhoneInLongestBackoff = async () => {
  const phone = await createSignedInPhone();
  await captureInterview(phone);
  for (let index = 0; index < 7; index += 1) {
    await failAttempt(phone);
  }
  return phone;
};

describe('automatic sending', () => {
  it('starts 60 seconds after finishing', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone);
    await phone.device.clock.advance(59 * SECOND_MS);
    expect(await countUnsentItems(phone)).toBe(1);
    await phone.device.clock.advance(SECOND_MS);
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it('doubles the backoff from 30 seconds up to 30 minutes', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone);
    const delaysS = [];
    for (let index = 0; index < 8; index += 1) {
      await failAttempt(phone);
      const [{ job }] = await listOutboxItems(phone);
      delaysS.push(
        (job.nextAttemptAt - phone.device.clock.getNow()) / SECOND_MS,
      );
    }
    expect(delaysS).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
  });

  it.each([
    [
      'connectivity returns',
      async phone => {
        await setOnline(phone, false);
        await setOnline(phone, true);
      },
    ],
    [
      'the app returns to the foreground',
      ({ device }) => {
        device.lifecycle.setForeground(false);
        device.lifecycle.setForeground(true);
      },
    ],
    ['the app is launched', phone => phone.relaunch()],
  ])('ends a backoff at once when %s', async (_, emitTrigger) => {
    const phone = await createPhoneInLongestBackoff();
    await phone.device.clock.advance(5 * MINUTE_MS);
    await emitTrigger(phone);
    await phone.device.clock.advance(0);
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it.each([20, 5 * 365 * 24 * 60])(
    'waits at most 30 minutes when the clock jumps back %i minutes',
    async minuteCount => {
      const phone = await createPhoneInLongestBackoff();
      await phone.device.clock.advance(25 * MINUTE_MS);
      phone.device.clock.jump(-minuteCount * MINUTE_MS);
      await phone.device.clock.advance(5 * MINUTE_MS);
      expect(await countUnsentItems(phone)).toBe(0);
    },
  );

  it('times out a part that the server never answers, and sends the rest', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone, { photoCount: 2 });
    phone.server.holdRequest(/^PUT/);
    phone.controllers.sync.sendAll();
    await phone.device.clock.advance(3 * MINUTE_MS);
    const [{ media }] = await listOutboxItems(phone);
    expect(media).toMatchObject([{ job: { lastError: 'timeout' } }]);
  });

  it('starts an expired upload again', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone, { photoCount: 1 });
    phone.server.dropRequest(/complete$/);
    await phone.controllers.sync.sendAll();
    phone.server.expireUploads();
    await phone.controllers.sync.sendAll();
    expect(phone.server.getMedia()).toHaveLength(1);
  });

  it('finishes after the disk was full while sending', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone);
    phone.device.disk.setFull(true);
    await phone.controllers.sync.sendAll();
    phone.device.disk.setFull(false);
    await phone.device.clock.advance(2 * MINUTE_MS);
    expect(await countUnsentItems(phone)).toBe(0);
  });
});

describe('media on Wi-Fi only', () => {
  const createPhoneOnMobileData = async () => {
    const phone = await createSignedInPhone();
    phone.device.network.setWifi(false);
    await phone.controllers.settings.updateSettings({ isMediaWifiOnly: true });
    await captureInterview(phone, { photoCount: 1 });
    await phone.device.clock.advance(MINUTE_MS);
    return phone;
  };

  it('sends the answers but not the media on mobile data', async () => {
    const { server } = await createPhoneOnMobileData();
    expect(server.getInterviews()).toHaveLength(1);
    expect(server.getMedia()).toEqual([]);
  });

  it('sends the media when Wi-Fi connects', async () => {
    const { server, device } = await createPhoneOnMobileData();
    device.network.setWifi(true);
    await device.clock.advance(0);
    expect(server.getMedia()).toHaveLength(1);
  });

  it('is overridden by "Send all" for that run only', async () => {
    const phone = await createPhoneOnMobileData();
    await phone.controllers.sync.sendAll();
    await captureInterview(phone, { photoCount: 1 });
    await phone.device.clock.advance(MINUTE_MS);
    expect(phone.server.getMedia()).toHaveLength(1);
  });
});
