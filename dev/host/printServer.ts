import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { text } from 'node:stream/consumers';

const MAX_HTML_BYTES = 200 * 1024 * 1024;

interface PrintServerOptions {
  /** 0 selects a free port. */
  port: number;
  allowedOrigins: string[];
  printHtml(html: string): Promise<Uint8Array>;
}

/** Answers a POST of HTML with its PDF. Listens on loopback and serves `allowedOrigins` only. */
export async function startPrintServer(options: PrintServerOptions): Promise<Server> {
  const { port, allowedOrigins, printHtml } = options;
  const server = createServer(async (request, response) => {
    const { origin = '', 'content-length': contentLength } = request.headers;
    if (!allowedOrigins.includes(origin)) {
      response.writeHead(403).end(`Origin must be one of ${allowedOrigins.join(', ')}.`);
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', origin);
    if (contentLength === undefined || Number(contentLength) > MAX_HTML_BYTES) {
      response.writeHead(413).end(`Content-Length is required, up to ${MAX_HTML_BYTES}.`);
      return;
    }
    try {
      const pdf = await printHtml(await text(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
