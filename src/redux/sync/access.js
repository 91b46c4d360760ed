import { shallowEqual } from 'react-redux';
import { selectMembership } from '../selectors/syncSelectors';

/** Captures the role and credentials for a series of requests, which `signal` can abort. */
export function createAccess(state, signal) {
  return { ...selectMembership(state), signal };
}

export function isAccessCurrent(state, { signal, ...membership }) {
  return !signal?.aborted && shallowEqual(selectMembership(state), membership);
}

/** Guards every write of a response, which may belong to a workspace that the device has left. */
export function assertAccessCurrent(state, access) {
  if (!isAccessCurrent(state, access)) {
    throw new Error('The role or the credentials changed during the request');
  }
}
