import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy between one phone and the test server, which a test can disconnect. */
export class NetworkLink {
  private isConnected = true;
  private readonly sockets = new Set<Socket>();
  private readonly proxy = createServer((socket) => this.forwardSocket(socket));

  constructor(private readonly serverUrl: string) {}

  /** Returns the URL at which the phone reaches the server. */
  async open() {
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    if (!isConnected) for (const socket of this.sockets) socket.destroy();
  }

  async close() {
    this.setConnected(false);
    await once(this.proxy.close(), 'close');
  }

  private forwardSocket(socket: Socket) {
    if (!this.isConnected) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.serverUrl);
    this.sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => this.sockets.delete(socket));
  }
}
