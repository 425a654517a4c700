/** What a route's schemas and access rule do not say. */
export interface Operation {
  summary: string;
  /** Describes the body of the 200 response. Without it, the route answers 204. */
  result?: string;
  /** The media types of a response that is not JSON. */
  resultTypes?: string[];
  /** True when the request body is a file's bytes. */
  hasRawBody?: boolean;
  isWebSocket?: boolean;
}

/** By method and route pattern, such as "GET /loads/:id". */
export type Operations = Record<string, Operation>;

export function describePage(summary: string): Operation {
  return { summary, result: 'A web page', resultTypes: ['text/html'] };
}

export function describeDownload(summary: string, ...resultTypes: string[]): Operation {
  return { summary, result: 'The file', resultTypes };
}
