import { createFakeCamera } from '../dev/fakes/createFakeCamera';
import { createNodeServices } from './createNodeServices';

/**
 * Creates the `services` of one device with empty stores. Rendering the app again with the same
 * object simulates a restart. Each fake in dev/fakes documents its controls; `services.disk`
 * injects storage faults.
 */
export function createTestServices(overrides) {
  return createNodeServices({ camera: createFakeCamera(), ...overrides });
}
