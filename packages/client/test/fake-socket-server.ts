/** Records the sockets that a client opens, and replays events into them. */
export class FakeSocketServer {
  sockets = [];

  openSocket = (request) => {
    const socket = new FakeSocket(request);
    this.sockets.push(socket);
    return socket;
  };

  get latestSocket() {
    return this.sockets.at(-1);
  }
}

class FakeSocket {
  sentEvents = [];
  isClosed = false;

  constructor(request) {
    this.request = request;
  }

  send(text) {
    this.sentEvents.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitEvent(event) {
    if (!this.isClosed) this.request.onMessage(JSON.stringify(event));
  }

  emitHeartbeat(serverTimeMs = Date.now()) {
    const serverTime = new Date(serverTimeMs).toISOString();
    this.emitEvent({ type: 'heartbeat', serverTime });
  }

  emitClose(closeCode = 1006) {
    if (!this.isClosed) this.request.onClose(closeCode);
  }
}
