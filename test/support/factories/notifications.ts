import { randomUUID } from 'node:crypto';

/** Gives the test session of `user` a push token, and returns it. */
export async function registerPushToken(server, user, token = `ExponentPushToken[${randomUUID()}]`) {
  await server.createApiClient(user).setPushToken({ token, signedInUserIds: [user.id] });
  return token;
}

/** Runs the pending jobs, and returns every push sent to `token`. */
export async function listPushes(server, token) {
  await server.runJobs();
  return server.pushSender.messages.filter((message) => message.to === token);
}

/** Runs the pending jobs, and returns every e-mail sent to `user`. */
export async function listMails(server, user) {
  await server.runJobs();
  return server.mails.filter((mail) => mail.to === user.email);
}
