/** Runs the pending jobs, and returns the code in the latest e-mail to `email`. */
export async function getMailedCode(server, email) {
  await server.runJobs();
  return server.mails.findLast((mail) => mail.to === email)?.text.match(/\b[0-9A-Z]{4}(-[0-9A-Z]{4})+\b/)[0];
}
