import {
  answerFindings,
  exportBundleBytes,
  exportSignedResponse,
  importBundleBytes,
  startExchange,
} from '../../support/exchange';

/** The request has been written, and not imported yet. */
export async function startWithRequest() {
  const exchange = await startExchange({ photoCount: 1 });
  return { ...exchange, request: await exportBundleBytes(exchange.auditor, exchange.auditId) };
}

/** The response has been written, and not imported yet. */
export async function startWithResponse() {
  const exchange = await startWithRequest();
  const { auditee, auditId, request } = exchange;
  await importBundleBytes(auditee, request);
  await answerFindings(auditee, auditId, { photoCount: 1 });
  return { ...exchange, response: await exportSignedResponse(auditee, auditId) };
}
