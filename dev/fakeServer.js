import { AxiosError } from 'axios';
import * as schemas from '../src/api/generated/schemas';

const schemasByName = new Map(Object.entries(schemas));
const BODY_SCHEMA_SUFFIXES = { post: 'CreateBody', patch: 'PartialUpdateBody' };

export function buildErrorResponse(status, code, attr = null) {
  return { status, data: { type: 'client_error', errors: [{ code, detail: code, attr }] } };
}

function findBodySchema(method, resource) {
  const prefix = resource.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());
  return schemasByName.get(`${prefix}${BODY_SCHEMA_SUFFIXES[method]}`);
}

/**
 * An in-memory API for screen tests. It stores and returns records for any resource, checks JSON
 * bodies against the generated schemas, and has no business rules.
 */
export function createFakeServer() {
  const recordsByResource = new Map();
  const defaultsByResource = new Map();
  const handlersByRoute = new Map();
  const sockets = [];
  const requests = [];

  function getRecordsById(resource) {
    if (!recordsByResource.has(resource)) recordsByResource.set(resource, new Map());
    return recordsByResource.get(resource);
  }

  function handleRecordRequest({ method, url, body }) {
    const [, resource, id] = url.split('/');
    const recordsById = getRecordsById(resource);
    if (id && !recordsById.has(id)) return buildErrorResponse(404, 'not_found');
    if (method === 'get') {
      return {
        data: id ? recordsById.get(id) : { results: [...recordsById.values()], next: null },
      };
    }
    if (method === 'delete') {
      recordsById.delete(id);
      return { status: 204 };
    }
    const { error } = findBodySchema(method, resource)?.safeParse(body) ?? {};
    if (error) return buildErrorResponse(400, 'invalid', error.issues[0].path[0]);
    const record = { ...defaultsByResource.get(resource), ...recordsById.get(id), ...body };
    recordsById.set(record.id, record);
    return { data: record };
  }

  async function httpAdapter(config) {
    const { method, url, params, data } = config;
    const request = {
      method,
      url,
      params,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    requests.push(request);
    const handleRequest = handlersByRoute.get(`${method} ${url}`) ?? handleRecordRequest;
    const response = { status: 200, headers: {}, config, ...(await handleRequest(request)) };
    if (response.status >= 400)
      throw new AxiosError('Request failed', null, config, null, response);
    return response;
  }

  function openWebSocket() {
    const socket = { close: () => sockets.splice(sockets.indexOf(socket), 1) };
    sockets.push(socket);
    return socket;
  }

  return {
    /** The `network` device adapter. */
    network: { httpAdapter, openWebSocket },

    addRecords: (resource, records) =>
      records.forEach((record) => getRecordsById(resource).set(record.id, record)),

    listRecords: (resource) => [...getRecordsById(resource).values()],

    /** Sets the fields that the real server would add to a created record. */
    setRecordDefaults: (resource, fields) => defaultsByResource.set(resource, fields),

    /** `handleRequest(request)` returns `{ status, data }`, or throws for a network failure. */
    setHandler: (method, url, handleRequest) =>
      handlersByRoute.set(`${method} ${url}`, handleRequest),

    listRequests: (method, url) =>
      requests.filter((request) => request.method === method && request.url === url),

    publishEvent: (resource) =>
      sockets.forEach((socket) => socket.onmessage({ data: JSON.stringify({ resource }) })),
  };
}
