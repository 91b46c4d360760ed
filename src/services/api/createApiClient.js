import { create as createAxios } from 'axios';
import { ApiError, createResponseError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ syncKey: string, parentToken?: string | null, signal?: AbortSignal }} Access */

const REQUEST_TIMEOUT_MS = 60_000;

function createHeaders({ syncKey, parentToken }) {
  return {
    ...(syncKey && { Authorization: `Bearer ${syncKey}` }),
    ...(parentToken && { 'X-Parent-Token': parentToken }),
  };
}

/**
 * Creates the client of the sync server. Every method rejects with an `ApiError`.
 * `adapter` replaces the axios transport.
 */
export function createApiClient(baseUrl, adapter) {
  const http = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function sendRequest(access, config, isExpectedResponse) {
    const response = await http
      .request({ ...config, headers: createHeaders(access), signal: access.signal })
      .catch((error) => {
        throw new ApiError('unreachable', error.message);
      });
    if (!isExpectedResponse(response)) throw createResponseError(response);
    return response.data;
  }

  // A captive portal answers 200 with a web page, so the status alone does not prove success.
  const hasField = (fieldName) => (response) => response.data?.[fieldName] !== undefined;

  return {
    baseUrl,

    /** @returns {Promise<Schemas['WorkspaceResponse']>} */
    createWorkspace: () =>
      sendRequest({}, { method: 'post', url: '/workspaces' }, hasField('syncKey')),

    /** @param {Access} access */
    deleteWorkspace: (access) =>
      sendRequest(access, { method: 'delete', url: '/workspace' }, ({ status }) => status === 204),

    /**
     * @param {Access} access
     * @param {Schemas['ParentTokenRequest']} data
     * @returns {Promise<Schemas['ParentTokenResponse']>}
     */
    createParentToken: (access, data) =>
      sendRequest(access, { method: 'post', url: '/parent-tokens', data }, hasField('parentToken')),

    /**
     * @param {Access} access
     * @param {Schemas['PushRequest']} data
     * @returns {Promise<Schemas['PushResponse']>}
     */
    pushRecords: (access, data) =>
      sendRequest(access, { method: 'post', url: '/sync/push', data }, hasField('acknowledgedAt')),

    /**
     * @param {Access} access
     * @param {string | null} since The previous page's `cursor`, or `null` for the first page.
     * @returns {Promise<Schemas['PullResponse']>}
     */
    pullRecords: (access, since) =>
      sendRequest(access, { url: '/sync/pull', params: { since } }, hasField('cursor')),
  };
}
