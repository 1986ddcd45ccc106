import { createAuthorizedClient } from '../API/createAuthorizedClient';
import { createHttpClient } from '../API/createHttpClient';
import { createDatabase } from '../Core/Database/createDatabase';
import { createAutosaver } from './createAutosaver';
import { createDatabaseKeyStore } from './createDatabaseKeyStore';
import { createFormsController } from './createFormsController';
import { createLaunchController } from './createLaunchController';
import { createSettingsController } from './createSettingsController';
import { createInterviewEditor } from './Interviews/createInterviewEditor';
import { createInterviewsController } from './Interviews/createInterviewsController';
import { createMediaControllers } from './Media/createMediaControllers';
import { createPlantEditor } from './Plants/createPlantEditor';
import { createPlantsController } from './Plants/createPlantsController';
import { createCredentials } from './Session/createCredentials';
import { createSessionController } from './Session/createSessionController';
import { createJobQueue } from './Sync/createJobQueue';
import { createOutboxController } from './Sync/createOutboxController';
import { createSender } from './Sync/createSender';
import { createSyncController } from './Sync/createSyncController';

/** The composition root: creates every controller on the entry point's services. */
export const createControllers = ({ services, store, translate }) => {
  const database = createDatabase(services.database);
  const keyStore = createDatabaseKeyStore(services);
  const autosaver = createAutosaver({ services, store, database });
  const httpClient = createHttpClient(services);
  const credentials = createCredentials({ services, store, httpClient });
  const apiClient = createAuthorizedClient({ httpClient, credentials });

  const mediaControllers = createMediaControllers({
    services,
    store,
    database,
    translate,
    getDatabaseKey: keyStore.getKey,
    flushChanges: autosaver.flush,
  });

  const core = {
    services,
    store,
    database,
    autosaver,
    httpClient,
    credentials,
    apiClient,
    jobQueue: createJobQueue(services),
    media: mediaControllers.media,
    recording: mediaControllers.recording,
  };

  const settings = createSettingsController(core);
  const forms = createFormsController(core);
  const sender = createSender(core);
  const sync = createSyncController({ ...core, forms, sender });
  const session = createSessionController({ ...core, forms, sender });
  const interviews = createInterviewsController(core);
  const plants = createPlantsController(core);

  const controllers = {
    settings,
    forms,
    sync,
    session,
    interviews,
    plants,
    interviewEditor: createInterviewEditor(core),
    plantEditor: createPlantEditor(core),
    outbox: createOutboxController({ ...core, sync, interviews, plants }),
  };

  return {
    ...mediaControllers,
    ...controllers,
    launch: createLaunchController({ ...core, ...controllers, keyStore }),
    changes: { addListener: database.addListener },
  };
};
