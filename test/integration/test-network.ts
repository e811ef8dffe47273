import { openNodeSocket } from '../../dev/server/open-node-socket';

const ABNORMAL_CLOSE_CODE = 1006;

/** The link between one phone and the real server, with switchable faults. */
export class TestNetwork {
  isOnline = true;
  /** The socket stays open, but nothing that the phone sends arrives. */
  isDiscardingSends = false;
  isDroppingResults = false;
  /** Each publish that the server stored or superseded. */
  answeredVersions = [];
  #resetCallbacks = new Set();
  #onNextResponse = null;

  fetch = async (url, init) => {
    if (!this.isOnline) throw new TypeError('network request failed');

    const onResponse = this.#onNextResponse;
    this.#onNextResponse = null;
    const response = await fetch(url, init);
    await onResponse?.();
    return response;
  };

  /** Resolves, when the next response arrives, with a function to deliver it. */
  holdNextResponse() {
    return new Promise((onReceived) => {
      this.#onNextResponse = () =>
        new Promise((deliver) => onReceived(deliver));
    });
  }

  openSocket = (request) => {
    if (!this.isOnline) {
      const timer = setTimeout(() => request.onClose(ABNORMAL_CLOSE_CODE));
      return { close: () => clearTimeout(timer) };
    }

    const unansweredVersions = [];
    const socket = openNodeSocket({
      ...request,
      onMessage: (text) => {
        const { type, status } = JSON.parse(text);
        if (type === 'publish-result') {
          const version = unansweredVersions.shift();
          if (status !== 'rejected') this.answeredVersions.push(version);
          if (this.isDroppingResults) return;
        }
        request.onMessage(text);
      },
    });
    const resetSocket = () => request.onClose(ABNORMAL_CLOSE_CODE);
    this.#resetCallbacks.add(resetSocket);

    return {
      send: (text) => {
        if (this.isDiscardingSends) return;
        const { object } = JSON.parse(text);
        if (object) unansweredVersions.push(object);
        socket.send(text);
      },
      close: () => {
        this.#resetCallbacks.delete(resetSocket);
        socket.close();
      },
    };
  };

  disconnect() {
    this.isOnline = false;
    for (const resetSocket of [...this.#resetCallbacks]) resetSocket();
  }

  /** Ends every fault. The open socket does not survive that. */
  restore() {
    this.disconnect();
    this.isOnline = true;
    this.isDiscardingSends = false;
    this.isDroppingResults = false;
  }
}
