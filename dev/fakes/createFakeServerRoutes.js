// The routes of server/openapi.json on plain objects. __tests__/contract keeps the two alike.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRecordKey, isAppendOnly, isNewer } from '../../src/domain/records';
import { findInvalidField } from '../../src/domain/recordSchemas';

const MAX_RECORD_COUNT = 200;
const MAX_REQUEST_BYTES = 5 * 1024 * 1024;
const FAILURES_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_SECONDS = 60;
const MAX_LOCKOUT_SECONDS = 24 * 60 * 60;

const hashText = (text) => bytesToHex(sha256(utf8ToBytes(text)));

export function createErrorResponse(status, message, headers) {
  return { status, data: { message, fieldErrors: {} }, headers };
}

const createTokenError = () => createErrorResponse(403, 'X-Parent-Token: missing or not valid.');

/** Returns `handleRequest(request)`, which keeps its state in `workspaces`, a Map by sync key. */
export function createFakeServerRoutes(workspaces) {
  // The server's clock: a counter, which a restore of `workspaces` does not set back.
  let tickCount = 0;

  function createTimestamp() {
    tickCount += 1;
    return new Date(tickCount).toISOString();
  }

  // Hexadecimal digits are a subset of Crockford base32.
  const createCredential = () => hashText(createTimestamp()).slice(0, 20).toUpperCase();

  function addParentToken(workspace) {
    const parentToken = createCredential();
    workspace.acknowledgementsByToken[parentToken] = '';
    return parentToken;
  }

  function createWorkspace() {
    const syncKey = createCredential();
    const workspace = { rows: {}, acknowledgementsByToken: {}, failedPinCount: 0, lockedUntil: 0 };
    workspaces.set(syncKey, workspace);
    return { status: 201, data: { syncKey, parentToken: addParentToken(workspace) } };
  }

  function deleteWorkspace(_workspace, { syncKey, parentToken }) {
    if (!parentToken) return createTokenError();
    workspaces.delete(syncKey);
    return { status: 204 };
  }

  function createParentToken(workspace, { body }) {
    const lockedSeconds = Math.ceil((workspace.lockedUntil - Date.now()) / 1000);
    if (lockedSeconds > 0) {
      const headers = { 'retry-after': String(lockedSeconds) };
      return createErrorResponse(429, 'pin: too many wrong attempts.', headers);
    }
    const pinRecord = workspace.rows['pin:pin']?.record;
    if (!pinRecord) return createErrorResponse(403, 'pin: the workspace has no pin record yet.');
    if (hashText(pinRecord.pinSalt + body.pin) === pinRecord.pinHash) {
      workspace.failedPinCount = 0;
      return { status: 201, data: { parentToken: addParentToken(workspace) } };
    }
    workspace.failedPinCount += 1;
    const lockoutCount = workspace.failedPinCount / FAILURES_PER_LOCKOUT;
    if (Number.isInteger(lockoutCount)) {
      const seconds = Math.min(
        FIRST_LOCKOUT_SECONDS * 2 ** (lockoutCount - 1),
        MAX_LOCKOUT_SECONDS,
      );
      workspace.lockedUntil = Date.now() + seconds * 1000;
    }
    return createErrorResponse(403, "pin: does not match the workspace's PIN.");
  }

  function storeRecord({ rows }, record, isParent) {
    const key = getRecordKey(record);
    const storedRecord = rows[key]?.record;
    if (storedRecord && (!isParent || isAppendOnly(record))) return;
    if (JSON.stringify(storedRecord) === JSON.stringify(record)) return;
    // A version that loses still advances `changedAt`, so that its sender pulls the winner.
    const winner = !storedRecord || isNewer(record, storedRecord) ? record : storedRecord;
    rows[key] = { record: winner, changedAt: createTimestamp() };
  }

  function pushRecords(workspace, { body, parentToken }) {
    const { records, lastAcknowledgedAt } = body;
    const byteCount = utf8ToBytes(JSON.stringify(body)).length;
    if (records.length > MAX_RECORD_COUNT || byteCount > MAX_REQUEST_BYTES) {
      return createErrorResponse(413, 'body: too large.');
    }
    const isChildAnnouncement = records.length === 1 && records[0].role === 'child';
    if (!parentToken && !isChildAnnouncement) return createTokenError();
    if (
      parentToken &&
      (lastAcknowledgedAt ?? '') > workspace.acknowledgementsByToken[parentToken]
    ) {
      return createErrorResponse(409, 'lastAcknowledgedAt: later than the last acknowledgement.');
    }

    const rejections = [];
    records.forEach((record, index) => {
      const fieldName = findInvalidField(record);
      if (fieldName) rejections.push({ index, message: `${fieldName}: not valid` });
      else storeRecord(workspace, record, Boolean(parentToken));
    });
    const acknowledgedAt = createTimestamp();
    if (parentToken) workspace.acknowledgementsByToken[parentToken] = acknowledgedAt;
    return { status: 200, data: { acknowledgedAt, rejections } };
  }

  function pullRecords(workspace, { query, parentToken }) {
    const since = query.since ?? new Date(0).toISOString();
    const rows = Object.values(workspace.rows)
      .filter(
        ({ record, changedAt }) => changedAt > since && (record.type !== 'pin' || parentToken),
      )
      .sort((first, second) => (first.changedAt < second.changedAt ? -1 : 1));
    const pageRows = rows.slice(0, MAX_RECORD_COUNT);
    const data = {
      records: pageRows.map((row) => row.record),
      cursor: pageRows.at(-1)?.changedAt ?? since,
      hasMore: rows.length > pageRows.length,
    };
    return { status: 200, data };
  }

  const authenticatedRoutes = {
    'DELETE /workspace': deleteWorkspace,
    'POST /parent-tokens': createParentToken,
    'POST /sync/push': pushRecords,
    'GET /sync/pull': pullRecords,
  };

  return function handleRequest(request) {
    if (request.route === 'POST /workspaces') return createWorkspace();
    const workspace = workspaces.get(request.syncKey);
    if (!workspace) return createErrorResponse(401, 'Authorization: missing or unknown sync key.');
    if (request.parentToken && !(request.parentToken in workspace.acknowledgementsByToken)) {
      return createTokenError();
    }
    return authenticatedRoutes[request.route](workspace, request);
  };
}
