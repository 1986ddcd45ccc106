import { createControllers } from '../Controllers/createControllers';
import { createI18n } from '../Locales/createI18n';
import { createStore } from '../Redux/store';

const instancesByServices = new WeakMap();

const createAppInstance = services => {
  const store = createStore();
  const getLanguage = () => store.getState().settings.language;
  const i18n = createI18n(getLanguage());

  store.subscribe(() => {
    if (i18n.language !== getLanguage()) {
      i18n.changeLanguage(getLanguage());
    }
  });

  const controllers = createControllers({
    services,
    store,
    translate: key => i18n.t(key),
  });
  return { store, i18n, controllers, clock: services.clock };
};

/**
 * Returns the one `{store, i18n, controllers, clock}` of `services`. It outlives
 * the React tree, which Android remounts when it recreates the activity, so
 * that a running recording continues.
 */
export const getAppInstance = services => {
  if (!instancesByServices.has(services)) {
    instancesByServices.set(services, createAppInstance(services));
  }
  return instancesByServices.get(services);
};
