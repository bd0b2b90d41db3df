import { once } from 'node:events';

/** An authenticated socket to `server`, or to the process at `url`, that records what it receives. */
export async function openTestSocket(server, user, url = server.url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`);
  const messages = [];
  const closeCode = once(socket, 'close').then(([event]) => event.code);
  socket.addEventListener('message', ({ data }) => messages.push(JSON.parse(data)));
  await once(socket, 'open');
  const send = (message) => socket.send(JSON.stringify(message));
  if (user) {
    send({ type: 'authenticate', accessToken: await server.getAccessToken(user) });
  }

  async function waitForMessage(predicate) {
    while (!messages.some(predicate)) {
      await once(socket, 'message');
    }
    return messages.find(predicate);
  }

  return {
    send,
    closeCode,
    waitForMessage,
    listEvents: () => messages.filter((message) => message.type === 'event'),
    /** Resolves to `subscribed` or `refused`. */
    async subscribe(channel) {
      send({ type: 'subscribe', channel });
      return (await waitForMessage((message) => message.channel === channel)).type;
    },
    /** Resolves once every event committed so far has been delivered or dropped. */
    async flush() {
      const channel = `user:${user.id}`;
      const name = `flush.${messages.length}`;
      await this.subscribe(channel);
      const payload = JSON.stringify({ channel, name });
      await server.database
        .selectNoFrom((eb) => eb.fn('pg_notify', [eb.val('realtime_event'), eb.val(payload)]).as('sent'))
        .execute();
      messages.splice(messages.indexOf(await waitForMessage((message) => message.name === name)), 1);
    },
  };
}
