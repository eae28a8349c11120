import { type IncomingHttpHeaders, type IncomingMessage, request as requestHttp } from 'node:http';
import { request as requestHttps } from 'node:https';
import { gunzipSync } from 'node:zlib';

import type { FieldValues } from '@waypurse/domain/records/schema';

export interface RawRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: Buffer;
}

export interface Reply<Body = FieldValues> {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  /** Undefined unless the reply is JSON. */
  body: Body;
}

export function encodeJson(value: unknown): Pick<RawRequest, 'headers' | 'body'> {
  if (value === undefined) return {};
  return {
    headers: { 'content-type': 'application/json' },
    body: Buffer.from(JSON.stringify(value)),
  };
}

export async function encodeUpload(
  fields: FieldValues,
  content?: Buffer,
): Promise<Required<Pick<RawRequest, 'headers' | 'body'>>> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value ?? ''));
  if (content)
    form.append('file', new File([new Uint8Array(content)], 'scan.png', { type: 'image/png' }));
  const encoded = new Response(form);
  return {
    headers: { 'content-type': String(encoded.headers.get('content-type')) },
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Built on `node:http`, which sends malformed requests unchanged and adds little to a timing. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly accessToken?: string,
    private readonly trustedCertificate?: string,
  ) {}

  async sendRaw<Body = FieldValues>({
    method,
    path,
    headers,
    body,
  }: RawRequest): Promise<Reply<Body>> {
    const sendRequest = this.url.startsWith('https:') ? requestHttps : requestHttp;
    const allHeaders = {
      ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
      'accept-encoding': 'gzip',
      'content-length': body?.length ?? 0,
      ...headers,
    };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, path, headers: allHeaders, ca: this.trustedCertificate };
      sendRequest(this.url, options, resolve).on('error', reject).end(body);
    });
    const received = Buffer.concat(await response.toArray());
    const bytes = response.headers['content-encoding'] ? gunzipSync(received) : received;
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: Number(response.statusCode),
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  send<Body = FieldValues>(method: string, path: string, json?: unknown): Promise<Reply<Body>> {
    return this.sendRaw({ method, path, ...encodeJson(json) });
  }

  /** Returns the body of a successful reply, and throws on any other. */
  async fetchBody<Body = FieldValues>(method: string, path: string, json?: unknown): Promise<Body> {
    const { status, body, bytes } = await this.send<Body>(method, path, json);
    if (status >= 300) throw new Error(`${method} ${path} returned ${status}: ${bytes}`);
    return body;
  }

  async uploadFile(path: string, fields: FieldValues, content?: Buffer): Promise<Reply> {
    return this.sendRaw({ method: 'POST', path, ...(await encodeUpload(fields, content)) });
  }
}
