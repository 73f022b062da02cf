import { startStaticServer } from '../../../tools/staticServer';

/** Serves the dev entry's export, unless APP_URL names a running server. */
export default async function serveDevExport() {
  if (process.env.APP_URL) return undefined;
  const { url, server } = await startStaticServer('dev/dist');
  process.env.APP_URL = url;
  return () => void server.close();
}
