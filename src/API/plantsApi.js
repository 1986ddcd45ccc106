import { createConfirmationSchema } from './responses';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Plant']} plant
 * @returns {Promise<Schemas['Confirmation']>}
 */
export const postPlant = (client, plant) =>
  client.request({
    method: 'POST',
    url: '/plants',
    data: plant,
    schema: createConfirmationSchema(plant.id),
  });
