export const PORTFOLIO_RANGE = { fromDate: '2026-01-01', toDate: '2027-01-31' };

/** Starts a portfolio as `user`, runs its job, and returns it. */
export async function createPortfolio(server, { user, child, ...range }) {
  const api = server.createApiClient(user);
  await api.startPortfolio({ childId: child.id, ...PORTFOLIO_RANGE, ...range });
  await server.runJobs();
  return (await api.getPortfolio({ childId: child.id })).portfolio;
}
