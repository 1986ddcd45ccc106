import { runCleanups } from '../../support/cleanups';
import { signIn } from '../../support/signIn';
import { checkOutcome } from './checkOutcome';
import { createExpectations } from './createExpectations';
import { createFaultyPhone } from './createFaultyPhone';
import { createResearcher } from './createResearcher';

const AUTOSAVE_RETRY_MS = 5000;

const createCommandHandlers = (phone, backend, expectations) => {
  const { clock, network } = phone.device;
  const researcher = createResearcher(phone, expectations);
  return {
    editInterview: researcher.editInterview,
    editPlant: options => researcher.editPlant(options),
    sendAll: () => phone.controllers.sync.sendAll(),
    sendAllAndContinue: () => {
      phone.controllers.sync.sendAll();
    },
    scheduleKill: ({ stepCount }) => phone.scheduleKill(stepCount),
    scheduleRequestFaults: ({ faults }) => phone.scheduleRequestFaults(faults),
    scheduleFullDisk: ({ stepCount, durationSteps }) =>
      phone.scheduleFullDisk(stepCount, durationSteps),
    setOnline: ({ isOnline }) => network.setAirplaneMode(!isOnline),
    jumpClock: ({ offsetMs }) => clock.jump(offsetMs),
    setQuestionDeleted: ({ isDeleted }) =>
      backend.setQuestionDeleted(isDeleted),
  };
};

/** The faults stop, the administrator restores the question, and the user retries. */
const recoverFromFaults = async (phone, backend) => {
  phone.clearFaults();
  await backend.setQuestionDeleted(false);
  await phone.runAction(() => phone.device.clock.advance(AUTOSAVE_RETRY_MS));
  phone.kill();
  await phone.runAction(async () => {
    const { sync, outbox } = phone.controllers;
    await sync.sendAll();
    for (const answer of (await outbox.listOutbox()).refusedAnswers) {
      await outbox.retryAnswer(answer.id);
    }
    await sync.waitUntilIdle();
  });
};

/** Runs `commands` on a new phone, and throws if the outcome violates an invariant. */
export const runScenario = async (commands, backend) => {
  const expectations = createExpectations();
  const phone = createFaultyPhone(backend, expectations);
  const handlers = createCommandHandlers(phone, backend, expectations);
  try {
    await phone.runAction(() => signIn(phone.device, phone));
    for (const command of commands) {
      // Time passes whether or not the app is killed meanwhile.
      await (command.name === 'wait'
        ? phone.device.clock.advance(command.durationMs)
        : phone.runAction(() => handlers[command.name](command)));
    }
    await recoverFromFaults(phone, backend);
    await checkOutcome(phone, backend, expectations);
  } finally {
    await runCleanups();
  }
};
