import { startStaticServer } from '../../../tools/staticServer';

/** Serves both exports. APP_URL, if it is set, names a running dev server to test instead. */
export default async function serveExports() {
  const devExport = await startStaticServer('dev/dist');
  const releaseExport = await startStaticServer('dist');
  process.env.APP_URL ??= devExport.url;
  process.env.RELEASE_URL = releaseExport.url;
  return () => {
    devExport.server.close();
    releaseExport.server.close();
  };
}
